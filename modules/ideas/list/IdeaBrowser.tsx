import type { FlashListProps } from '@shopify/flash-list';
import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyPanel } from '@/components/ui/EmptyPanel';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import type { CatalogIdea } from '@/domain/ideas';
import { formatCount } from '@/domain/text';

import { IdeaRow } from './IdeaRow';
import { countActiveFilters } from './ideaSearch';
import { SearchControls } from './SearchControls';
import type { IdeaSearch } from './useIdeaSearch';

type IdeaBrowserProps = {
  search: IdeaSearch;
  /** A screen and a sheet need different scroll containers. */
  List: ComponentType<FlashListProps<CatalogIdea>>;
  onPress: (idea: CatalogIdea) => void;
};

function NoResults({ onClear }: { onClear: () => void }) {
  return (
    <EmptyPanel
      scene="ideas"
      title="No ideas match"
      message="Try fewer words or fewer filters."
      action={{ label: 'Show all ideas', onPress: onClear }}
    />
  );
}

export function IdeaBrowser({ search, List, onPress }: IdeaBrowserProps) {
  const { ideas, query, filters, clearSearch } = search;
  const isNarrowed = query !== '' || countActiveFilters(filters) > 0;

  return (
    <>
      <SearchControls search={search} />
      <List
        // A new search starts at the top of its results.
        key={JSON.stringify([query, filters])}
        data={ideas}
        keyExtractor={(idea) => idea.id}
        renderItem={({ item }) => <IdeaRow idea={item} onPress={onPress} />}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <View style={styles.count}>
            <SectionHeading
              title={formatCount(ideas.length, 'idea')}
              action={isNarrowed ? { label: 'Clear all', onPress: clearSearch } : undefined}
            />
          </View>
        }
        ListEmptyComponent={<NoResults onClear={clearSearch} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  count: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
