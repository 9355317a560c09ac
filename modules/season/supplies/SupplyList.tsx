import { useNavigation } from '@react-navigation/native';
import { SectionList, StyleSheet, View } from 'react-native';

import { EmptyPanel } from '@/components/ui/EmptyPanel';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useBottomInset } from '@/components/ui/useDockInset';
import { GUTTER } from '@/constants/layout';
import { SPACE } from '@/constants/spacing';
import { formatSeason } from '@/domain/season';
import { isSupplyReady } from '@/domain/supplies';
import { formatCount } from '@/domain/text';
import { useToday } from '@/hooks/useToday';

import { SupplyRow } from './SupplyRow';
import { listSupplySections } from './supplyText';
import type { SuppliesState } from './useSupplies';

type SupplyListProps = { state: SuppliesState };

function SupplyProgress({ state: { supplies, period } }: SupplyListProps) {
  const readyCount = supplies.filter(isSupplyReady).length;
  return (
    <View style={styles.progress}>
      <View style={styles.progressTexts}>
        <Text variant="bodyStrong">
          {readyCount} of {supplies.length} ready
        </Text>
        <Text variant="small" tone="muted">
          {formatSeason(period)}
        </Text>
      </View>
      <ProgressBar label="Supplies ready" value={readyCount} max={supplies.length} />
    </View>
  );
}

function NoSuppliesPanel({ state: { hasSeasonSupplies, setRange } }: SupplyListProps) {
  const navigation = useNavigation();
  if (hasSeasonSupplies) {
    return (
      <EmptyPanel
        scene="sleeping"
        title="An easy week"
        message="These seven days need no props, but later ones do."
        action={{ label: 'Show the whole season', onPress: () => setRange('season') }}
      />
    );
  }
  return (
    <EmptyPanel
      scene="planner"
      title="Nothing to gather"
      message="When a coming day needs props, they show up here in one list."
      action={{ label: 'Back to Planner', onPress: () => navigation.goBack() }}
    />
  );
}

export function SupplyList({ state }: SupplyListProps) {
  const { range, setRange, supplies, isBeforeSeason } = state;
  const today = useToday();
  const paddingBottom = useBottomInset();

  return (
    <>
      <View style={styles.range}>
        <SegmentedControl
          label="Days to gather for"
          options={[
            { value: 'week', label: isBeforeSeason ? 'First 7 days' : 'Next 7 days' },
            { value: 'season', label: 'Whole season' },
          ]}
          value={range}
          onChange={setRange}
        />
      </View>
      <SectionList
        // A new range starts at the top of the list.
        key={range}
        sections={listSupplySections(supplies)}
        keyExtractor={(supply) => supply.name}
        stickySectionHeadersEnabled={false}
        windowSize={5}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
        ListHeaderComponent={supplies.length > 0 ? <SupplyProgress state={state} /> : null}
        ListEmptyComponent={<NoSuppliesPanel state={state} />}
        renderSectionHeader={({ section }) => (
          <View style={styles.heading}>
            <SectionHeading
              title={section.title}
              detail={formatCount(section.data.length, 'item')}
            />
          </View>
        )}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <SupplyRow supply={item} today={today} />
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  range: { paddingHorizontal: GUTTER, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  progress: { gap: SPACE.sm, paddingTop: SPACE.xs },
  progressTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  heading: { paddingTop: SPACE.xl },
  row: { paddingTop: SPACE.sm },
});
