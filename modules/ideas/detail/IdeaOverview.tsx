import { StyleSheet, View } from 'react-native';

import { IdeaPicture } from '@/components/IdeaPicture';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import { getYear } from '@/domain/dates';
import { formatAgeRange, type CatalogIdea } from '@/domain/ideas';
import { useFamilyData } from '@/hooks/useFamilyData';
import { useToday } from '@/hooks/useToday';

import { getKindLabel, MESS_LABELS } from '../labels';
import { PlannedBadge } from '../PlannedBadge';
import { listWarnings } from './warnings';

type IdeaOverviewProps = { idea: CatalogIdea };

function formatWarnings(warnings: string[]): string {
  const bullet = warnings.length > 1 ? '• ' : '';
  return warnings.map((warning) => bullet + warning).join('\n');
}

export function IdeaOverview({ idea }: IdeaOverviewProps) {
  const children = useFamilyData((data) => data.children);
  const household = useFamilyData((data) => data.family.household);
  const warnings = listWarnings(idea, children, household, getYear(useToday()));

  return (
    <>
      <IdeaPicture ideaId={idea.id} />
      <View style={styles.summary}>
        <Text variant="title" headingLevel={2}>
          {idea.title}
        </Text>
        <ChipRow style={styles.tags}>
          <Chip label={getKindLabel(idea)} tone="pine" />
          <Chip label={`${idea.minutes} min`} icon="clock" />
          <Chip label={formatAgeRange(idea)} icon="smile" />
          <Chip label={MESS_LABELS[idea.mess]} icon="wind" />
          {idea.room !== '' && <Chip label={idea.room} icon="map-pin" />}
          <PlannedBadge ideaId={idea.id} />
        </ChipRow>
      </View>
      {warnings.length > 0 && (
        <Banner tone="warning" title="Take care" message={formatWarnings(warnings)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACE.sm }, tags: { rowGap: SPACE.sm } });
