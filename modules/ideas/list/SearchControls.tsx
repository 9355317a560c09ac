import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/ui/ChipRow';
import { SearchBar } from '@/components/ui/SearchBar';
import { SelectableChip } from '@/components/ui/SelectableChip';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { GUTTER } from '@/constants/layout';
import { SPACE } from '@/constants/spacing';

import { FilterSheet } from './FilterSheet';
import { countActiveFilters, type IdeaFilters } from './ideaSearch';
import type { IdeaSearch } from './useIdeaSearch';

type SearchControlsProps = { search: IdeaSearch };

export function SearchControls({ search }: SearchControlsProps) {
  const { typedText, filters, changeText, changeFilters } = search;
  const isLargeText = useIsLargeText();
  // Set while the sheet is open, for Cancel to restore.
  const [previousFilters, setPreviousFilters] = useState<IdeaFilters | null>(null);
  const sheetFilterCount = countActiveFilters({ ...filters, fitsFamily: false, isFavorite: false });

  function cancelFilters() {
    if (previousFilters) changeFilters(previousFilters);
    setPreviousFilters(null);
  }

  return (
    <View style={styles.controls}>
      <SearchBar
        label="Search ideas"
        placeholder={isLargeText ? undefined : 'Search ideas or props'}
        value={typedText}
        onChangeText={changeText}
      />
      <View>
        <ChipRow isScrollable>
          <SelectableChip
            role="button"
            icon="sliders"
            label={sheetFilterCount > 0 ? `Filters (${sheetFilterCount})` : 'Filters'}
            isSelected={sheetFilterCount > 0}
            onPress={() => setPreviousFilters(filters)}
          />
          <SelectableChip
            label="Fits my family"
            isSelected={filters.fitsFamily}
            onPress={() => changeFilters({ fitsFamily: !filters.fitsFamily })}
          />
          <SelectableChip
            icon="heart"
            label="Favorites"
            isSelected={filters.isFavorite}
            onPress={() => changeFilters({ isFavorite: !filters.isFavorite })}
          />
        </ChipRow>
      </View>
      <FilterSheet
        search={search}
        isOpen={previousFilters !== null}
        onApply={() => setPreviousFilters(null)}
        onCancel={cancelFilters}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACE.sm, paddingHorizontal: GUTTER, paddingBottom: SPACE.xs },
});
