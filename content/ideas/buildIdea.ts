import { ALLERGENS } from '@/domain/enums';
import { ALL_AGES, type CatalogIdea } from '@/domain/ideas';

import { HAZARD_RULES, type Hazard } from '../hazards';
import { LOCATIONS, type LocationId } from '../locations';
import { PROPS, type PropId } from '../props';

type Puzzle = { kind: 'code' | 'riddle' | 'trail'; answer: string };

/** The authored part of an idea. `buildIdea` derives the rest. */
export type Scene = Pick<CatalogIdea, 'id' | 'title' | 'mess' | 'minutes' | 'steps' | 'elfNote'> & {
  locationId: LocationId;
  /** The main prop comes first. */
  propIds: PropId[];
  /** Hazards that the steps create, in addition to those of the props. */
  hazards?: Hazard[];
  /** The age needed to understand the scene. Hazards can only raise it. */
  minAge?: number;
  puzzle?: Puzzle;
};

export type IdeaDefinition = Scene & Pick<CatalogIdea, 'category' | 'occasion'>;

export type BuiltInIdea = CatalogIdea &
  Pick<Scene, 'locationId' | 'propIds' | 'puzzle'> & { hazards: Hazard[] };

export function buildIdea(definition: IdeaDefinition): BuiltInIdea {
  const { locationId, propIds, puzzle, steps, minAge = ALL_AGES.minAge } = definition;
  const props = propIds.map((propId) => PROPS[propId]);
  const hazards = [
    ...new Set([...(definition.hazards ?? []), ...props.flatMap((prop) => prop.hazards)]),
  ];
  const rules = hazards.map((hazard) => HAZARD_RULES[hazard]);

  return {
    ...definition,
    familyId: null,
    room: LOCATIONS[locationId].room,
    props: props.map((prop) => prop.name),
    steps: puzzle ? [...steps, `Answer: ${puzzle.answer}.`] : steps,
    hazards,
    minAge: Math.max(minAge, ...rules.map((rule) => rule.minAge)),
    maxAge: ALL_AGES.maxAge,
    isPetSafe: rules.every((rule) => rule.isPetSafe),
    allergens: ALLERGENS.filter((allergen) =>
      props.some((prop) => prop.allergens?.includes(allergen)),
    ),
  };
}
