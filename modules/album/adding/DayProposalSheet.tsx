import { useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Sheet } from '@/components/ui/Sheet';
import { useDispatch } from '@/components/useDispatch';
import { formatDate, type CalendarDate } from '@/domain/dates';
import { findById, findPlanOnDate } from '@/domain/familyData';
import { setMembership } from '@/domain/operations/sets';
import { formatCount } from '@/domain/text';
import { useFamilyData } from '@/hooks/useFamilyData';
import { createId } from '@/services/ids';

import { createDayLink, formatAlbumDate } from '../albumPhotos';
import { PhotoThumbnail } from '../images/PhotoThumbnail';
import type { DayProposal } from './importReports';

type DayProposalSheetProps = {
  proposals: DayProposal[];
  failureMessage: string | null;
  onClose: () => void;
};

const THUMBNAIL_SIZE = 64;

function getActionLabel(accepted: DayProposal[]): string {
  const [first] = accepted;
  if (!first) return 'Add to day';
  return `Add to ${accepted.length > 1 ? `${accepted.length} days` : formatDate(first.date, 'short')}`;
}

/** Asks before linking new photos, because a link marks its day as done. */
export function DayProposalSheet({ proposals, failureMessage, onClose }: DayProposalSheetProps) {
  const dispatch = useDispatch();
  const { family, dayPlans, photos } = useFamilyData((data) => data);
  const [declinedDates, setDeclinedDates] = useState<CalendarDate[]>([]);
  const accepted = proposals.filter(({ date }) => !declinedDates.includes(date));

  async function linkPhotos(): Promise<void> {
    onClose();
    for (const { date, photoIds } of accepted) {
      for (const id of photoIds) {
        const input = { id, ...createDayLink(dayPlans, date), sparePlanId: createId() };
        await dispatch({ type: 'updatePhoto', input });
      }
    }
  }

  return (
    <Sheet
      isOpen
      isGlobal
      title="Add to a day too?"
      subtitle="Saved in your album. A day that gets a photo is marked done."
      cancelLabel="Album only"
      onClose={onClose}
      action={{
        label: getActionLabel(accepted),
        isDisabled: accepted.length === 0,
        onPress: () => void linkPhotos(),
      }}
    >
      {failureMessage && <Banner tone="error" message={failureMessage} />}
      <View>
        {proposals.map(({ date, photoIds }) => {
          const coverPhoto = findById(photos, photoIds[0]);
          const spotTitle = findPlanOnDate(dayPlans, date)?.spotTitle ?? 'Nothing planned';
          return (
            <CheckboxRow
              key={date}
              label={formatAlbumDate(date, family)}
              description={`${spotTitle} · ${formatCount(photoIds.length, 'photo')}`}
              isChecked={!declinedDates.includes(date)}
              onChange={(isChecked) =>
                setDeclinedDates(setMembership(declinedDates, date, !isChecked))
              }
              trailing={coverPhoto && <PhotoThumbnail photo={coverPhoto} size={THUMBNAIL_SIZE} />}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
