import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import { formatDate } from '@/domain/dates';
import { findById } from '@/domain/familyData';
import { getAssigneeId } from '@/domain/plans';
import { useFamilyData } from '@/hooks/useFamilyData';
import { useToday } from '@/hooks/useToday';
import { useUser } from '@/hooks/useUser';

import type { SeasonDay } from '../days/seasonDays';
import { STATUS_APPEARANCE } from '../statusAppearance';

type TonightHeaderProps = Pick<SeasonDay, 'date' | 'status'>;

export function TonightHeader({ date, status }: TonightHeaderProps) {
  const today = useToday();
  const userId = useUser().id;
  const assignee = useFamilyData(({ family, members }) =>
    members.length > 1 ? findById(members, getAssigneeId(family, date)) : undefined,
  );

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <Text variant="eyebrow" tone="pine" headingLevel={2} style={styles.heading}>
          {date === today ? 'This morning' : 'Tonight'}
        </Text>
        <Chip {...STATUS_APPEARANCE[status]} />
      </View>
      <Text variant="small" tone="muted">
        For the morning of {formatDate(date, 'medium')}
      </Text>
      {assignee && (
        <View style={styles.assignee}>
          <Chip
            icon="user"
            label={assignee.id === userId ? 'Your night' : `${assignee.displayName}’s night`}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.xs },
  heading: { flexGrow: 1 },
  assignee: { paddingTop: SPACE.xs },
});
