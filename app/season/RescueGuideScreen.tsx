import { DetailScreen } from '@/components/ui/DetailScreen';
import type { ScreenProps } from '@/constants/routes';
import { RESCUES } from '@/content/rescues';
import { findById } from '@/domain/familyData';
import { RescueGuide } from '@/modules/season';

export function RescueGuideScreen({ route }: ScreenProps<'RescueGuide'>) {
  const { rescueId } = route.params;
  const rescue = findById(RESCUES, rescueId);
  if (!rescue) throw new Error(`RESCUES has no rescue with the id "${rescueId}"`);

  return (
    <DetailScreen title={rescue.title}>
      <RescueGuide rescue={rescue} />
    </DetailScreen>
  );
}
