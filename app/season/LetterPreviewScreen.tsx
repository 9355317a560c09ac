import { DocumentButtons, DocumentPreview } from '@/components/documents';
import { DetailScreen } from '@/components/ui/DetailScreen';
import type { ScreenProps } from '@/constants/routes';
import { useFamilyData } from '@/hooks/useFamilyData';
import { LETTER_TITLES } from '@/modules/season';
import { buildLetterDocument, type PageSetup } from '@/printables/documents';

export function LetterPreviewScreen({ route, navigation }: ScreenProps<'LetterPreview'>) {
  const { occasion, text } = route.params;
  const elfName = useFamilyData((data) => data.family.elfName);
  const buildDocument = (setup: PageSetup) =>
    buildLetterDocument({ occasion, elfName, text }, setup);

  return (
    <DetailScreen
      title={LETTER_TITLES[occasion]}
      action={{ label: 'Edit', onPress: () => navigation.goBack() }}
      isScrollable={false}
      footer={<DocumentButtons buildDocument={buildDocument} />}
    >
      <DocumentPreview label="Preview of the letter" buildDocument={buildDocument} />
    </DetailScreen>
  );
}
