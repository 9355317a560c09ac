import type { z } from 'zod';

import type { CalendarDate } from '../dates';
import type { Delta, FamilyData, RecordKind } from '../familyData';
import type { Artwork, DayPlan } from '../records';

/** What the server must load, besides the family and its members, to apply an operation. */
export type Scope = {
  /** Records by id. For an id without a record, whether it has a tombstone. */
  ids?: Partial<Record<RecordKind, string[]>>;
  /** The day plans on these dates. */
  planDates?: CalendarDate[];
  /** Every day plan of the current season. */
  includesSeasonPlans?: boolean;
  /** The photos linked to any loaded day plan. */
  includesPlanPhotos?: boolean;
  /** The photos and crafts that refer to this child. */
  referencedChildId?: string;
  /** The kinds that `countRecords` is called with. */
  countedKinds?: RecordKind[];
};

export type OperationContext = {
  data: FamilyData;
  userId: string;
  /** An ISO timestamp for `createdAt` and `updatedAt`. It never orders writes. */
  now: string;
  /** A client keeps no tombstones, so there this is always false. */
  isDeleted(kind: RecordKind, id: string): boolean;
  countRecords(kind: RecordKind): number;
};

export type Effect = Delta & {
  /** A plan that was replaced although the operation's author had not seen it. */
  displacedPlan?: DayPlan;
  /** The SVG fields of the one craft or coloring page in `records`. */
  artwork?: Artwork;
  /** The dates to tell the other members about. Absent or empty when no push is due. */
  announcedDates?: CalendarDate[];
};

export type OperationDefinition<Schema extends z.ZodType = z.ZodType> = {
  method: 'PUT' | 'PATCH' | 'POST' | 'DELETE';
  /** Relative to `/families/:familyId`. A `:name` segment holds the input field of that name. */
  path: string;
  /** Tells the user which change was rejected. */
  label: string;
  /** Validates the path parameters and the body, merged into one object. */
  schema: Schema;
  getScope(input: z.output<Schema>): Scope;
  /** A pure function. Throws a Rejection if the operation cannot be applied. */
  apply(input: z.output<Schema>, context: OperationContext): Effect;
};

/** Infers the type of `input` from `definition.schema`. */
export function defineOperation<Schema extends z.ZodType>(definition: OperationDefinition<Schema>) {
  return definition;
}
