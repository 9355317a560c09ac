import { StyleSheet, View } from 'react-native';

import { Mascot } from '@/components/Mascot';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import { formatDate } from '@/domain/dates';
import { useFamilyData } from '@/hooks/useFamilyData';
import { useToday } from '@/hooks/useToday';
import { StorageSpotNote } from '@/modules/season';

import { formatCountdown } from './countdown';

const MASCOT_SIZE = 84;

export function CountdownCard() {
  const elfName = useFamilyData((data) => data.family.elfName);
  const seasonStart = useFamilyData((data) => data.family.seasonStart);
  const today = useToday();

  return (
    <Card role="region" aria-label="Countdown" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="eyebrow" tone="pine">
            First night
          </Text>
          <Text variant="title" headingLevel={2}>
            {formatCountdown(today, seasonStart)}
          </Text>
          <View>
            <Text variant="small" tone="muted">
              {elfName} arrives on
            </Text>
            <Text variant="label">{formatDate(seasonStart, 'full')}</Text>
          </View>
        </View>
        <Mascot scene="sleeping" size={MASCOT_SIZE} />
      </View>
      <StorageSpotNote />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  texts: { flex: 1, gap: SPACE.xs },
});
