import { z } from 'zod';

import type { Changes } from '@/domain/changes';
import {
  RECORD_KINDS,
  type FamilyData,
  type RecordKind,
  type RecordLists,
} from '@/domain/familyData';
import {
  artworkSchema,
  familySchema,
  memberSchema,
  RECORD_SCHEMAS,
  type Artwork,
} from '@/domain/records';

import { getFamiliesPrefix, getFamilyPrefix } from './keys';
import {
  listKeys,
  parseStoredValue,
  readEntries,
  removeKeys,
  type KeyValueStorage,
} from './keyValueStorage';

// Android cannot read a value over 2 MB, so each record has its own key. The day plans share one,
// so that a swap is written atomically.
const KINDS_WITH_OWN_KEYS = RECORD_KINDS.filter((kind) => kind !== 'dayPlans');

const CURSOR_NAME = 'cursor';

type StoredRecords = {
  data: FamilyData | null;
  /** Null if `data` may be incomplete, which makes the next pull a full one. */
  cursor: string | null;
  artworkIds: Set<string>;
};

export type RecordStorage = ReturnType<typeof createRecordStorage>;

/** Persists the records that the server has confirmed, for one user in one family. */
export function createRecordStorage(storage: KeyValueStorage, userId: string, familyId: string) {
  const prefix = getFamilyPrefix(userId, familyId);
  const cursorKey = prefix + CURSOR_NAME;
  const recordsPrefix = `${prefix}records/`;
  const artworkPrefix = `${prefix}artwork/`;
  const familyKey = `${recordsPrefix}family`;
  const dayPlansKey = `${recordsPrefix}dayPlans`;
  const getRecordKey = (kind: RecordKind, id: string) => `${recordsPrefix}${kind}/${id}`;

  async function readRecords(): Promise<StoredRecords> {
    const keys = await listKeys(storage, prefix);
    const entries = await readEntries(
      storage,
      keys.filter((key) => key.startsWith(recordsPrefix)),
    );
    const unreadableCopies: [string, string][] = [];

    function parseEntries<Value>(keyPrefix: string, schema: z.ZodType<Value>): Value[] {
      const matchingEntries = entries.filter((entry) => entry[0].startsWith(keyPrefix));
      return matchingEntries.flatMap(([key, json]) => {
        const value = parseStoredValue(schema, json);
        if (value !== null) return [value];
        unreadableCopies.push([key.replace(recordsPrefix, `${prefix}unreadable/`), json ?? '']);
        return [];
      });
    }

    const [header] = parseEntries(
      familyKey,
      z.object({ family: familySchema, members: z.array(memberSchema) }),
    );
    const lists: RecordLists = {
      dayPlans: parseEntries(dayPlansKey, z.array(RECORD_SCHEMAS.dayPlans)).flat(),
      children: parseEntries(getRecordKey('children', ''), RECORD_SCHEMAS.children),
      ideas: parseEntries(getRecordKey('ideas', ''), RECORD_SCHEMAS.ideas),
      photos: parseEntries(getRecordKey('photos', ''), RECORD_SCHEMAS.photos),
      crafts: parseEntries(getRecordKey('crafts', ''), RECORD_SCHEMAS.crafts),
      coloringPages: parseEntries(getRecordKey('coloringPages', ''), RECORD_SCHEMAS.coloringPages),
    };

    // The full pull that follows overwrites the unreadable values, so they are copied first.
    if (unreadableCopies.length > 0) await storage.multiSet(unreadableCopies);
    const isComplete = header !== undefined && unreadableCopies.length === 0;
    const artworkKeys = keys.filter((key) => key.startsWith(artworkPrefix));
    return {
      data: header ? { ...header, ...lists } : null,
      cursor: isComplete ? await storage.getItem(cursorKey) : null,
      artworkIds: new Set(artworkKeys.map((key) => key.slice(artworkPrefix.length))),
    };
  }

  function listKeysOfRecord(kind: RecordKind, id: string): string[] {
    return [getRecordKey(kind, id), artworkPrefix + id];
  }

  async function listObsoleteKeys({ full, records, deleted }: Changes): Promise<string[]> {
    if (!full) return deleted.flatMap(({ kind, id }) => listKeysOfRecord(kind, id));

    const currentKeys = new Set(
      KINDS_WITH_OWN_KEYS.flatMap((kind) =>
        records[kind].flatMap(({ id }) => listKeysOfRecord(kind, id)),
      ),
    )
      .add(familyKey)
      .add(dayPlansKey);
    return (await storage.getAllKeys())
      .filter((key) => key.startsWith(recordsPrefix) || key.startsWith(artworkPrefix))
      .filter((key) => !currentKeys.has(key));
  }

  /** The cursor is absent while records are written, so an interrupted write causes a full pull. */
  async function writeChanges(changes: Changes, merged: FamilyData): Promise<void> {
    const recordEntries = KINDS_WITH_OWN_KEYS.flatMap((kind) =>
      changes.records[kind].map((record): [string, string] => [
        getRecordKey(kind, record.id),
        JSON.stringify(record),
      ]),
    );
    await storage.removeItem(cursorKey);
    await removeKeys(storage, await listObsoleteKeys(changes));
    await storage.multiSet([
      ...recordEntries,
      [dayPlansKey, JSON.stringify(merged.dayPlans)],
      [familyKey, JSON.stringify({ family: merged.family, members: merged.members })],
    ]);
    await storage.setItem(cursorKey, changes.cursor);
  }

  return {
    readRecords,
    writeChanges,
    readArtwork: async (id: string) =>
      parseStoredValue(artworkSchema, await storage.getItem(artworkPrefix + id)),
    writeArtwork: (id: string, artwork: Artwork) =>
      storage.setItem(artworkPrefix + id, JSON.stringify(artwork)),
  };
}

/** Deletes the user's copies of every family other than `keptFamilyId`. */
export async function deleteOtherFamilies(
  storage: KeyValueStorage,
  userId: string,
  keptFamilyId: string | null,
): Promise<void> {
  const keys = (await listKeys(storage, getFamiliesPrefix(userId))).filter(
    (key) => keptFamilyId === null || !key.startsWith(getFamilyPrefix(userId, keptFamilyId)),
  );
  // A cursor must never outlive any of its records.
  await removeKeys(
    storage,
    keys.filter((key) => key.endsWith(`/${CURSOR_NAME}`)),
  );
  await removeKeys(storage, keys);
}
