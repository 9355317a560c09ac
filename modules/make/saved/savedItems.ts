import { formatDate, toCalendarDate } from '@/domain/dates';
import { compareByCreation, type SavedItemKind } from '@/domain/familyData';
import type { ColoringPage, Craft } from '@/domain/records';

import { COMPLEXITY_LABELS, THEME_LABELS } from '../labels';

export type SavedItem = Craft | ColoringPage;

export function isCraft(item: SavedItem): item is Craft {
  return 'ageBand' in item;
}

export function getItemKind(item: SavedItem): SavedItemKind {
  return isCraft(item) ? 'crafts' : 'coloringPages';
}

export function getItemTitle(item: SavedItem): string {
  return isCraft(item) ? item.title : `${THEME_LABELS[item.theme]} coloring page`;
}

export function formatItemDetails(item: SavedItem): string {
  const level = isCraft(item) ? `Ages ${item.ageBand}` : COMPLEXITY_LABELS[item.complexity];
  return `${level} · ${formatDate(toCalendarDate(new Date(item.createdAt)), 'short')}`;
}

export function sortNewestFirst(items: readonly SavedItem[]): SavedItem[] {
  return [...items].sort((first, second) => compareByCreation(second, first));
}
