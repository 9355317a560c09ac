import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChoiceOption } from '@/components/ui/choiceOption';
import { SingleChoiceChips } from '@/components/ui/SingleChoiceChips';
import { GUTTER } from '@/constants/layout';
import type { PhotoFilter } from '@/constants/routes/album';
import { SPACE } from '@/constants/spacing';
import type { Child } from '@/domain/records';
import { useChildren } from '@/hooks/useChildren';

import { AlbumList } from './AlbumList';
import { AlbumShortcuts } from './AlbumShortcuts';
import { NoMatchesPanel } from './NoMatchesPanel';
import { UploadProblems } from './UploadProblems';

type FilterOption = ChoiceOption<string> & { filter: PhotoFilter };

const ALL_OPTION: FilterOption = { value: 'all', label: 'All', filter: {} };
const FAVORITES_OPTION: FilterOption = {
  value: 'favorites',
  label: 'Favorites',
  icon: 'heart',
  filter: { isFavorite: true },
};

function listFilterOptions(children: Child[]): FilterOption[] {
  const childOptions = children.map(({ id, name }) => ({
    value: id,
    label: name,
    filter: { childId: id },
  }));
  return [ALL_OPTION, FAVORITES_OPTION, ...childOptions];
}

export function AlbumBrowser() {
  const options = listFilterOptions(useChildren());
  const [selectedValue, setSelectedValue] = useState(ALL_OPTION.value);
  // The selected child may have been deleted.
  const { value, label, filter } =
    options.find((option) => option.value === selectedValue) ?? ALL_OPTION;

  return (
    <>
      <View style={styles.filters}>
        <SingleChoiceChips
          label="Show"
          isLabelHidden
          isScrollable
          options={options}
          value={value}
          onChange={setSelectedValue}
        />
      </View>
      <AlbumList
        key={value}
        filter={filter}
        header={
          value === ALL_OPTION.value ? (
            <View style={styles.header}>
              <UploadProblems />
              <AlbumShortcuts />
            </View>
          ) : null
        }
        emptyPanel={
          <NoMatchesPanel
            childName={filter.childId && label}
            onShowAll={() => setSelectedValue(ALL_OPTION.value)}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: GUTTER, paddingBottom: SPACE.sm },
  header: { gap: SPACE.md, paddingTop: SPACE.xs },
});
