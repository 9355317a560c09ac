import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import { formatDate } from '@/domain/dates';
import { useFamilyData } from '@/hooks/useFamilyData';
import { useToday } from '@/hooks/useToday';

import { formatCountdown } from './countdown';
import { Mascot } from './Mascot';

const MASCOT_SIZE = 104;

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
          <Text variant="small" tone="muted">
            {elfName} arrives on the morning of {formatDate(seasonStart, 'full')}.
          </Text>
        </View>
        <Mascot scene="sleeping" size={MASCOT_SIZE} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  texts: { flex: 1, gap: SPACE.xs },
});
