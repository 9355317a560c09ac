import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';

import { getChildAge } from '@/domain/children';
import { getYear } from '@/domain/dates';
import { useFamilyData } from '@/hooks/useFamilyData';
import { useIdeaCatalog } from '@/hooks/useIdeaCatalog';
import { useToday } from '@/hooks/useToday';

import { sortForBrowsing } from './ideaOrder';
import { NO_FILTERS, searchIdeas, type IdeaFilters } from './ideaSearch';

const SEARCH_DEBOUNCE_MS = 200;

export type IdeaSearch = ReturnType<typeof useIdeaSearch>;

export function useIdeaSearch(initialFilters: Partial<IdeaFilters> = {}) {
  const catalog = sortForBrowsing(useIdeaCatalog());
  const family = useFamilyData((data) => data.family);
  const children = useFamilyData((data) => data.children);
  const currentYear = getYear(useToday());
  const childAges = children.map((child) => getChildAge(child, currentYear));

  const [filters, setFilters] = useState({ ...NO_FILTERS, ...initialFilters });
  const [typedText, setTypedText] = useState('');
  const [query, setQuery] = useState('');
  const [setQueryDebounced] = useState(() => debounce(setQuery, SEARCH_DEBOUNCE_MS));
  useEffect(() => setQueryDebounced.cancel, [setQueryDebounced]);

  function changeText(text: string) {
    setTypedText(text);
    setQueryDebounced(text);
    if (text === '') setQueryDebounced.flush();
  }

  return {
    ideas: searchIdeas(catalog, { query, filters, family, childAges }),
    typedText,
    query,
    filters,
    changeText,
    changeFilters: (changes: Partial<IdeaFilters>) =>
      setFilters((current) => ({ ...current, ...changes })),
    clearSearch() {
      changeText('');
      setFilters(NO_FILTERS);
    },
  };
}
