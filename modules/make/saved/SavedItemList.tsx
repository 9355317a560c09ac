import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChoiceOption } from '@/components/ui/choiceOption';
import { EmptyPanel } from '@/components/ui/EmptyPanel';
import { SingleChoiceChips } from '@/components/ui/SingleChoiceChips';
import { useBottomInset } from '@/components/ui/useDockInset';
import { GUTTER } from '@/constants/layout';
import type { SavedItemKind } from '@/domain/familyData';

import { KIND_OPTIONS } from '../labels';
import { DeleteItemButton } from './DeleteItemButton';
import { getItemKind, type SavedItem } from './savedItems';
import { SavedItemTile, TILE_MARGIN } from './SavedItemTile';
import { useSavedItems } from './useSavedItems';

type KindFilter = SavedItemKind | 'all';

const FILTER_OPTIONS: ChoiceOption<KindFilter>[] = [
  { value: 'all', label: 'All' },
  ...KIND_OPTIONS,
];

const EMPTY_TITLES: Record<KindFilter, string> = {
  all: 'Nothing saved yet',
  crafts: 'No saved crafts yet',
  coloringPages: 'No saved coloring pages yet',
};

function renderItem({ item }: { item: SavedItem }) {
  return <SavedItemTile item={item} cornerAction={<DeleteItemButton item={item} />} />;
}

export function SavedItemList() {
  const navigation = useNavigation();
  const paddingBottom = useBottomInset();
  const [filter, setFilter] = useState<KindFilter>('all');
  const allItems = useSavedItems();
  const items = allItems.filter((item) => filter === 'all' || getItemKind(item) === filter);

  return (
    <>
      {allItems.length > 0 && (
        <View style={styles.filters}>
          <SingleChoiceChips
            label="Show"
            isLabelHidden
            isScrollable
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
        </View>
      )}
      <FlashList
        // A new filter starts at the top of the list.
        key={filter}
        data={items}
        numColumns={2}
        keyExtractor={(item) => item.id}
        renderItem={renderItem}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: GUTTER - TILE_MARGIN, paddingBottom }}
        ListEmptyComponent={
          <View style={styles.empty}>
            <EmptyPanel
              scene="make"
              title={EMPTY_TITLES[filter]}
              message="Tap Save on one you love, and it stays here for the whole family to print again."
              action={{ label: 'Make something', onPress: () => navigation.goBack() }}
            />
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: GUTTER, paddingBottom: TILE_MARGIN },
  empty: { padding: TILE_MARGIN },
});
