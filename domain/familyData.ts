import isDeepEqual from 'fast-deep-equal';

import type { CalendarDate } from './dates';
import type { Child, ColoringPage, Craft, DayPlan, Family, Idea, Member, Photo } from './records';

export const RECORD_KINDS = [
  'children',
  'ideas',
  'dayPlans',
  'photos',
  'crafts',
  'coloringPages',
] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];
export type SavedItemKind = 'crafts' | 'coloringPages';

export type RecordTypes = {
  children: Child;
  ideas: Idea;
  dayPlans: DayPlan;
  photos: Photo;
  crafts: Craft;
  coloringPages: ColoringPage;
};

export type RecordReference = { kind: RecordKind; id: string };
export type RecordLists = { [Kind in RecordKind]: RecordTypes[Kind][] };

/** A family's records, in no particular order. The server loads only an operation's Scope. */
export type FamilyData = { family: Family; members: Member[] } & RecordLists;

/** Records to insert or replace, and records to delete. */
export type Delta = { records?: Partial<FamilyData>; deleted?: RecordReference[] };

export function createFamilyData(family: Family, members: Member[]): FamilyData {
  return {
    family,
    members,
    children: [],
    ideas: [],
    dayPlans: [],
    photos: [],
    crafts: [],
    coloringPages: [],
  };
}

export function findById<Item extends { id: string }>(
  items: readonly Item[],
  id: string | null | undefined,
): Item | undefined {
  return items.find((item) => item.id === id);
}

export function findPlanOnDate(plans: readonly DayPlan[], date: CalendarDate): DayPlan | undefined {
  return plans.find((plan) => plan.date === date);
}

/** Orders by creation time, oldest first, identically on every device. */
export function compareByCreation(
  first: { id: string; createdAt: string },
  second: { id: string; createdAt: string },
): number {
  return first.createdAt + first.id < second.createdAt + second.id ? -1 : 1;
}

function reuseIfEqual<Value>(current: Value | undefined, next: Value): Value {
  return current !== undefined && isDeepEqual(current, next) ? current : next;
}

function mergeRecords<Kind extends RecordKind>(
  kind: Kind,
  lists: RecordLists,
  delta: Delta,
): RecordTypes[Kind][] {
  const changedLists: Partial<RecordLists> = delta.records ?? {};
  const changedRecords: RecordTypes[Kind][] = changedLists[kind] ?? [];
  const deleted = (delta.deleted ?? []).filter((reference) => reference.kind === kind);
  if (changedRecords.length === 0 && deleted.length === 0) return lists[kind];

  const recordsById = new Map(lists[kind].map((record) => [record.id, record]));
  for (const record of changedRecords) {
    recordsById.set(record.id, reuseIfEqual(recordsById.get(record.id), record));
  }
  for (const { id } of deleted) recordsById.delete(id);
  return [...recordsById.values()];
}

/** Whatever `delta` leaves unchanged keeps its identity, so that selectors skip their renders. */
export function applyDelta(data: FamilyData, delta: Delta): FamilyData {
  return {
    family: reuseIfEqual(data.family, delta.records?.family ?? data.family),
    members: reuseIfEqual(data.members, delta.records?.members ?? data.members),
    children: mergeRecords('children', data, delta),
    ideas: mergeRecords('ideas', data, delta),
    dayPlans: mergeRecords('dayPlans', data, delta),
    photos: mergeRecords('photos', data, delta),
    crafts: mergeRecords('crafts', data, delta),
    coloringPages: mergeRecords('coloringPages', data, delta),
  };
}
