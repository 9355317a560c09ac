import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Mascot } from '@/components/Mascot';
import { Icon } from '@/components/ui/Icon';
import { PictureRow } from '@/components/ui/PictureRow';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/radii';

import { DayThumbnail } from '../days/DayThumbnail';
import type { SeasonDay } from '../days/seasonDays';

type TonightSpotProps = { day: SeasonDay };

const PICTURE_SIZE = 96;

/** The picture, title and location. It opens the Day Editor. */
export function TonightSpot({ day: { date, plan, coverPhoto } }: TonightSpotProps) {
  const navigation = useNavigation();
  const title = plan?.spotTitle ?? 'Nothing planned yet';
  const detail = plan?.location ?? 'Take a suggestion, or tap here to write your own.';
  const ideaId = plan?.ideaId;
  const picture =
    ideaId !== undefined ? (
      <DayThumbnail ideaId={ideaId} coverPhoto={coverPhoto} size={PICTURE_SIZE} />
    ) : (
      <Mascot scene="planner" size={PICTURE_SIZE} />
    );

  return (
    <SpringPressable
      aria-label={`Edit plan: ${title}`}
      accessibilityHint={detail}
      onPress={() => navigation.navigate('DayEditor', { date })}
      style={styles.row}
    >
      <View style={styles.summary}>
        <PictureRow picture={picture}>
          <Text variant="heading">{title}</Text>
          {detail ? (
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          ) : null}
        </PictureRow>
      </View>
      <Icon name="chevron-right" size={18} tone="muted" />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.control },
  summary: { flex: 1 },
});
