import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import { formatSeason, formatSeasonYears, type Season } from '@/domain/season';
import { PhotoThumbnail } from '@/modules/album';

import { listAllPhotos } from '../seasonContents';
import { SeasonStatistics } from '../SeasonStatistics';
import { useSeasonContents } from '../useSeasonContents';

type PastSeasonCardProps = { season: Season };

const COVER_SIZE = 64;

export function PastSeasonCard({ season }: PastSeasonCardProps) {
  const navigation = useNavigation();
  const contents = useSeasonContents(season);
  const photos = listAllPhotos(contents);
  const coverPhoto = photos.find((photo) => photo.isFavorite) ?? photos[0];
  const title = `${formatSeasonYears(season)} season`;

  return (
    <Card
      aria-label={`${title}, ${formatSeason(season)}`}
      onPress={() => navigation.navigate('PastSeason', { season })}
      style={styles.card}
    >
      <View style={styles.row}>
        {coverPhoto ? (
          <PhotoThumbnail photo={coverPhoto} size={COVER_SIZE} />
        ) : (
          <IconBadge icon="calendar" tone="gold" size={COVER_SIZE} />
        )}
        <View style={styles.texts}>
          <Text variant="heading">{title}</Text>
          <Text variant="small" tone="muted">
            {formatSeason(season)}
          </Text>
        </View>
        <Icon name="chevron-right" tone="muted" />
      </View>
      <SeasonStatistics contents={contents} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  texts: { flex: 1 },
});
