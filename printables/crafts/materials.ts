import { HAZARD_RULES } from '@/content/hazards';

type Material = {
  /** The entry in a craft's materials list. */
  listing: string;
  /** The lowest age at which a child may use the material. Absent if any age may. */
  minAge?: number;
};

export const SCISSORS_MIN_AGE = 4;
const POINTED_TOOL_MIN_AGE = 4;
/** Also applies to anything with a cap. */
const SMALL_PARTS_MIN_AGE = HAZARD_RULES['small-parts'].minAge;

/** Keyed by the words that a step uses for the material. */
const MATERIALS: Record<string, Material> = {
  crayons: { listing: 'Crayons' },
  'chunky crayons': { listing: 'Chunky crayons' },
  'white crayon': { listing: 'A white crayon' },
  markers: { listing: 'Washable markers', minAge: SMALL_PARTS_MIN_AGE },
  'colored pencils': { listing: 'Colored pencils', minAge: POINTED_TOOL_MIN_AGE },
  pencil: { listing: 'A pencil', minAge: POINTED_TOOL_MIN_AGE },
  pen: { listing: 'A pen', minAge: SMALL_PARTS_MIN_AGE },
  'finger paint': { listing: 'Washable finger paint' },
  'blue paint': { listing: 'Washable blue paint' },
  'damp sponge': { listing: 'A damp sponge' },
  'paper plate': { listing: 'A paper plate' },
  'tissue paper': { listing: 'Tissue paper in two or three colors' },
  'construction paper': { listing: 'A sheet of construction paper' },
  'cereal box': { listing: 'The front of an empty cereal box' },
  'tissue box': { listing: 'A long, empty tissue box' },
  'glue stick': { listing: 'A washable glue stick' },
  tape: { listing: 'Clear tape' },
  'painter’s tape': { listing: 'Painter’s tape' },
  'craft sticks': { listing: 'Four craft sticks', minAge: POINTED_TOOL_MIN_AGE },
  ruler: { listing: 'A ruler' },
  'paper fastener': { listing: 'A paper fastener (brad)', minAge: SMALL_PARTS_MIN_AGE },
  'cup and spoon': { listing: 'A toddler cup and spoon' },
  scissors: { listing: 'Child-safe scissors', minAge: SCISSORS_MIN_AGE },
};

export function getMaterial(name: string): Material {
  const material = MATERIALS[name];
  if (!material) throw new RangeError(`getMaterial: unknown material name "${name}"`);
  return material;
}
