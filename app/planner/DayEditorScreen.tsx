import { Deferred } from '@/components/ui/Deferred';
import { DetailScreen } from '@/components/ui/DetailScreen';
import type { ScreenProps } from '@/constants/routes';
import { formatDate, type CalendarDate } from '@/domain/dates';
import { isInSeason } from '@/domain/season';
import { useFamilyData } from '@/hooks/useFamilyData';
import { DayPhotos } from '@/modules/album';
import {
  DayActions,
  DayOverview,
  NightAssignment,
  OutOfSeasonPanel,
  PlanFields,
  SaveFooter,
  useDayEditor,
} from '@/modules/planner';

function DayEditorLayout({ date }: { date: CalendarDate }) {
  const editor = useDayEditor(date);
  const isDateInSeason = useFamilyData((data) => isInSeason(date, data.family));
  const title = formatDate(date, 'medium');

  if (!isDateInSeason && !editor.isDirty) {
    return (
      <DetailScreen title={title}>
        <OutOfSeasonPanel />
      </DetailScreen>
    );
  }

  return (
    <DetailScreen
      title={title}
      action={editor.currentPlan && { label: 'Share', onPress: editor.sharePlan }}
      footer={<SaveFooter editor={editor} />}
    >
      <DayOverview editor={editor} />
      <PlanFields editor={editor} />
      <Deferred>
        <NightAssignment date={date} />
        <DayPhotos date={date} />
        <DayActions editor={editor} />
      </Deferred>
    </DetailScreen>
  );
}

/** Navigating here while it is open changes the params, and one day's form must not save to another. */
export function DayEditorScreen({ route: { params } }: ScreenProps<'DayEditor'>) {
  return <DayEditorLayout key={params.date} date={params.date} />;
}
