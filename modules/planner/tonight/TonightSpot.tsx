import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Mascot } from '@/components/Mascot';
import { Icon } from '@/components/ui/Icon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';

import { DayThumbnail } from '../days/DayThumbnail';
import type { SeasonDay } from '../days/seasonDays';

type TonightSpotProps = { day: SeasonDay };

const PICTURE_SIZE = 96;

/** The picture, title and location. It opens the Day Editor. */
export function TonightSpot({ day }: TonightSpotProps) {
  const navigation = useNavigation();
  const { date, plan } = day;
  const title = plan?.spotTitle ?? 'Nothing planned yet';
  const detail = plan?.location ?? 'Take a suggestion, or tap here to write your own.';

  return (
    <SpringPressable
      aria-label={`Edit plan: ${title}`}
      accessibilityHint={detail}
      onPress={() => navigation.navigate('DayEditor', { date })}
      style={styles.row}
    >
      {plan ? (
        <DayThumbnail day={day} size={PICTURE_SIZE} />
      ) : (
        <Mascot scene="planner" size={PICTURE_SIZE} />
      )}
      <View style={styles.texts}>
        <Text variant="heading">{title}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-right" size={18} tone="muted" />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.control },
  texts: { flex: 1, gap: 2, paddingLeft: SPACE.md },
});
