export const INTERESTS = [
  'animals',
  'dinosaurs',
  'space',
  'vehicles',
  'music',
  'sports',
  'baking',
  'building',
  'art',
  'books',
  'nature',
  'fairy tales',
] as const;
export type Interest = (typeof INTERESTS)[number];

export const IDEA_CATEGORIES = [
  'silly',
  'kind',
  'messy-free',
  'craft',
  'food',
  'adventure',
] as const;
export type IdeaCategory = (typeof IDEA_CATEGORIES)[number];

export const MESS_LEVELS = ['low', 'medium', 'high'] as const;
export type MessLevel = (typeof MESS_LEVELS)[number];

export const ALLERGENS = ['nuts', 'dairy', 'egg', 'gluten'] as const;
export type Allergen = (typeof ALLERGENS)[number];

/** The statuses that are stored. A date without a plan is `empty`. */
export const PLAN_STATUSES = ['planned', 'set', 'done'] as const;
export type PlanStatus = (typeof PLAN_STATUSES)[number];
export type DayStatus = PlanStatus | 'empty';

export const AGE_BANDS = ['2–3', '4–5', '6–8', '9–12'] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

export const DIFFICULTIES = ['easy', 'medium', 'hard'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export const COLORING_THEMES = ['elf', 'tree', 'cookies', 'sleigh', 'snow-village'] as const;
export type ColoringTheme = (typeof COLORING_THEMES)[number];

export const COMPLEXITIES = ['simple', 'medium', 'detailed'] as const;
export type Complexity = (typeof COMPLEXITIES)[number];

export const PAPER_SIZES = ['a4', 'letter'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];
