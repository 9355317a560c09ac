import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Text } from '@/components/ui/Text';
import { useBottomInset } from '@/components/ui/useDockInset';
import { GUTTER } from '@/constants/layout';
import { SPACE } from '@/constants/spacing';
import { formatSeason, type Season } from '@/domain/season';

import { SeasonStatistics } from '../SeasonStatistics';
import { useSeasonContents } from '../useSeasonContents';
import { PastDayCard } from './PastDayCard';
import { PhotoStrip } from './PhotoStrip';

type PastSeasonDaysProps = { season: Season };

function DocumentLinks({ season }: PastSeasonDaysProps) {
  const navigation = useNavigation();
  return (
    <SettingsGroup title="Print and share">
      <SettingsRow
        label="Keepsake book"
        icon="book-open"
        tone="gold"
        onPress={() => navigation.navigate('Keepsake', { season })}
      />
      <SettingsRow
        label="Season plan"
        icon="calendar"
        tone="frost"
        onPress={() => navigation.navigate('SeasonPlan', { season })}
      />
      <SettingsRow
        label="Note cards"
        icon="scissors"
        onPress={() => navigation.navigate('NoteCards', { season })}
      />
    </SettingsGroup>
  );
}

export function PastSeasonDays({ season }: PastSeasonDaysProps) {
  const contents = useSeasonContents(season);
  const paddingBottom = useBottomInset();

  return (
    <FlatList
      data={contents.days}
      keyExtractor={(day) => day.date}
      initialNumToRender={4}
      windowSize={5}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
      ListHeaderComponent={
        <View style={styles.header}>
          <SeasonStatistics contents={contents} />
          <DocumentLinks season={season} />
          <SectionHeading title="Day by day" detail={formatSeason(season)} />
        </View>
      }
      renderItem={({ item }) => (
        <View style={styles.row}>
          <PastDayCard day={item} />
        </View>
      )}
      ListEmptyComponent={
        <Text tone="muted" style={styles.row}>
          No days were planned in this season.
        </Text>
      }
      ListFooterComponent={
        contents.otherPhotos.length > 0 ? (
          <Card>
            <Text variant="subheading" headingLevel={3}>
              More photos
            </Text>
            <PhotoStrip photos={contents.otherPhotos} filter={{}} />
          </Card>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.xl, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  row: { paddingBottom: SPACE.md },
});
