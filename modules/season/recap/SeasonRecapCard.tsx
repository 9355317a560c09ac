import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SPACE } from '@/constants/spacing';
import { formatSeasonYears } from '@/domain/season';
import { useFamilyData } from '@/hooks/useFamilyData';

import { MascotHeading } from '../MascotHeading';
import { SeasonStatistics } from '../SeasonStatistics';
import { useCurrentSeason } from '../useCurrentSeason';
import { useSeasonContents } from '../useSeasonContents';
import { StorageSpotField } from './StorageSpotField';

export function SeasonRecapCard() {
  const navigation = useNavigation();
  const elfName = useFamilyData((data) => data.family.elfName);
  const season = useCurrentSeason();
  const contents = useSeasonContents(season);

  return (
    <Card role="region" aria-label="Season recap" style={styles.card}>
      <MascotHeading
        scene="celebrating"
        eyebrow={`${formatSeasonYears(season)} recap`}
        title="That’s a wrap!"
        message={`${elfName} has flown home. Your evenings are yours again.`}
      />
      <SeasonStatistics contents={contents} />
      <StorageSpotField />
      <View style={styles.actions}>
        <Button
          label="Keepsake book"
          icon="book-open"
          variant="tinted"
          onPress={() => navigation.navigate('Keepsake', { season })}
        />
        <Button
          label="Start next season"
          icon="sunrise"
          onPress={() => navigation.navigate('NextSeason')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.lg }, actions: { gap: SPACE.sm } });
