import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListProps } from '@shopify/flash-list';

import { useDockInset } from '@/components/ui/useDockInset';
import { GUTTER } from '@/constants/layout';
import type { CatalogIdea } from '@/domain/ideas';

import { IdeaBrowser } from './IdeaBrowser';
import { useIdeaSearch } from './useIdeaSearch';

function TabList(props: FlashListProps<CatalogIdea>) {
  const paddingBottom = useDockInset();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
      {...props}
    />
  );
}

export function IdeaList() {
  const navigation = useNavigation();
  const search = useIdeaSearch();
  return (
    <IdeaBrowser
      search={search}
      List={TabList}
      onPress={(idea) => navigation.navigate('IdeaDetail', { ideaId: idea.id })}
    />
  );
}
