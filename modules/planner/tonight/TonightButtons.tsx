import { Button } from '@/components/ui/Button';
import type { CalendarDate } from '@/domain/dates';
import type { PlanStatus } from '@/domain/enums';
import { listStatusTransitions } from '@/domain/status';
import { useToday } from '@/hooks/useToday';
import { AddPhotoButton } from '@/modules/album';

import { StatusButtons } from '../actions/StatusButtons';
import { useSuggest } from '../actions/useSuggest';

/** An empty day has neither `planId` nor `planStatus`. */
type TonightButtonsProps = { date: CalendarDate; planId?: string; planStatus?: PlanStatus };

export function TonightButtons({ date, planId, planStatus }: TonightButtonsProps) {
  const today = useToday();
  const suggest = useSuggest();
  if (!planId || !planStatus) {
    return <Button label="Suggest" icon="zap" onPress={() => suggest([date])} />;
  }

  // "Reopen day" is a correction, which belongs in the Day Editor.
  const statuses = listStatusTransitions({ date, status: planStatus }, today).filter(
    (status) => status !== 'planned',
  );
  return (
    <StatusButtons planId={planId} statuses={statuses}>
      <AddPhotoButton date={date} variant="secondary" />
    </StatusButtons>
  );
}
