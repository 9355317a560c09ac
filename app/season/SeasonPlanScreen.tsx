import { DocumentButtons, DocumentPreview } from '@/components/documents';
import { DetailScreen } from '@/components/ui/DetailScreen';
import type { ScreenProps } from '@/constants/routes';
import { useSeasonPlanDocument } from '@/modules/season';

export function SeasonPlanScreen({ route }: ScreenProps<'SeasonPlan'>) {
  const buildDocument = useSeasonPlanDocument(route.params.season);
  return (
    <DetailScreen
      title="Season plan"
      isScrollable={false}
      footer={<DocumentButtons buildDocument={buildDocument} />}
    >
      <DocumentPreview label="Preview of the season plan" buildDocument={buildDocument} />
    </DetailScreen>
  );
}
