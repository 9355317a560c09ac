import { StyleSheet, View } from 'react-native';

import { MascotRow } from '@/components/MascotRow';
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
      <MascotRow scene="sleeping" size={MASCOT_SIZE} side="right">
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
      </MascotRow>
      <StorageSpotNote />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
});
