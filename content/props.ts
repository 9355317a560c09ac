import type { Allergen } from '@/domain/enums';
import { normalizeForSearch } from '@/domain/text';

import type { Hazard } from './hazards';

export type Prop = {
  /** Plans store this text, so a renamed prop is no longer found for plans that already exist. */
  name: string;
  /** Must be safe for every household that the prop itself is safe for. */
  substitute: string;
  /** Whether most homes already have it. */
  isCommon: boolean;
  hazards: Hazard[];
  allergens?: Allergen[];
};

const PROP_DEFINITIONS = {
  // Paper and craft supplies
  paper: { name: 'White paper', substitute: 'The back of junk mail', isCommon: true, hazards: [] },
  'colored-paper': {
    name: 'Colored paper',
    substitute: 'White paper, colored in',
    isCommon: true,
    hazards: [],
  },
  'wrapping-paper': {
    name: 'Wrapping paper',
    substitute: 'A page from a catalog',
    isCommon: true,
    hazards: [],
  },
  'sticky-notes': {
    name: 'Sticky notes',
    substitute: 'Paper squares and tape',
    isCommon: true,
    hazards: [],
  },
  envelope: {
    name: 'Envelope',
    substitute: 'A folded sheet of paper',
    isCommon: true,
    hazards: [],
  },
  marker: {
    name: 'Washable marker',
    substitute: 'Any pen or pencil',
    isCommon: true,
    hazards: ['setup-tool'],
  },
  tape: {
    name: "Painter's tape",
    substitute: 'Masking tape',
    isCommon: true,
    hazards: ['setup-tool'],
  },
  scissors: {
    name: 'Scissors',
    substitute: 'Fold the paper and tear along the crease',
    isCommon: true,
    hazards: ['setup-tool'],
  },
  crayons: { name: 'Jumbo crayons', substitute: 'Chunky chalk', isCommon: true, hazards: [] },
  ruler: {
    name: 'Ruler',
    substitute: 'A paper strip with inches marked on it',
    isCommon: true,
    hazards: [],
  },
  shoebox: { name: 'Shoebox', substitute: 'Any small delivery box', isCommon: true, hazards: [] },
  'cardboard-tube': {
    name: 'Cardboard tube',
    substitute: 'A sheet of paper, rolled and taped',
    isCommon: true,
    hazards: [],
  },
  'paper-bags': {
    name: 'Paper lunch bags',
    substitute: 'Small paper gift bags without handles',
    isCommon: false,
    hazards: [],
  },
  'paper-cups': {
    name: 'Paper cups',
    substitute: 'Unbreakable tumblers',
    isCommon: false,
    hazards: [],
  },
  'paper-plate': {
    name: 'Paper plate',
    substitute: 'A circle of cardboard',
    isCommon: true,
    hazards: [],
  },
  'cupcake-liners': {
    name: 'Cupcake liners',
    substitute: 'Coffee filters',
    isCommon: false,
    hazards: [],
  },
  straws: {
    name: 'Paper straws',
    substitute: 'Tightly rolled strips of paper',
    isCommon: false,
    hazards: [],
  },
  foil: {
    name: 'Aluminum foil',
    substitute: 'Gray or white paper',
    isCommon: true,
    hazards: ['small-parts'],
  },
  'gift-bows': {
    name: 'Gift bows',
    substitute: 'Twists of wrapping paper',
    isCommon: false,
    hazards: ['small-parts'],
  },
  'googly-eyes': {
    name: 'Googly eyes',
    substitute: 'Eyes drawn on bits of tape',
    isCommon: false,
    hazards: ['small-parts'],
  },
  'pom-poms': {
    name: 'Pom-poms',
    substitute: 'Crumpled bits of colored paper',
    isCommon: false,
    hazards: ['small-parts'],
  },
  'cotton-balls': {
    name: 'Cotton balls',
    substitute: 'Crumpled tissues',
    isCommon: true,
    hazards: ['small-parts'],
  },
  buttons: {
    name: 'Buttons',
    substitute: 'Small paper circles',
    isCommon: true,
    hazards: ['small-parts'],
  },
  coins: {
    name: 'Coins',
    substitute: 'Small cardboard circles',
    isCommon: true,
    hazards: ['small-parts'],
  },
  yarn: { name: 'Yarn', substitute: 'Kitchen twine', isCommon: false, hazards: ['long-string'] },
  tinsel: {
    name: 'Tinsel',
    substitute: 'Fringed wrapping paper',
    isCommon: false,
    hazards: ['tinsel', 'small-parts'],
  },

  // Household items
  socks: { name: 'Socks', substitute: 'Mittens', isCommon: true, hazards: [] },
  mitten: { name: 'Mitten', substitute: 'A glove or a thick sock', isCommon: true, hazards: [] },
  'winter-hat': { name: 'Winter hat', substitute: 'Any soft cap', isCommon: true, hazards: [] },
  underwear: { name: 'Clean underwear', substitute: 'Pajama bottoms', isCommon: true, hazards: [] },
  slipper: { name: 'Slipper', substitute: 'A clean sneaker', isCommon: true, hazards: [] },
  sunglasses: {
    name: 'Sunglasses',
    substitute: 'A pair cut from dark paper',
    isCommon: true,
    hazards: [],
  },
  washcloth: { name: 'Washcloth', substitute: 'A cloth napkin', isCommon: true, hazards: [] },
  'dish-towel': { name: 'Dish towel', substitute: 'A pillowcase', isCommon: true, hazards: [] },
  blanket: { name: 'Blanket', substitute: 'A bath towel', isCommon: true, hazards: [] },
  pillows: { name: 'Pillows', substitute: 'Couch cushions', isCommon: true, hazards: [] },
  'toilet-paper': { name: 'Toilet paper', substitute: 'Paper towels', isCommon: true, hazards: [] },
  'tissue-box': {
    name: 'Box of tissues',
    substitute: 'Paper napkins in a small box',
    isCommon: true,
    hazards: [],
  },
  toothbrush: {
    name: 'Spare toothbrush',
    substitute: 'A clean, chunky paintbrush',
    isCommon: true,
    hazards: [],
  },
  hairbrush: { name: 'Hairbrush', substitute: 'A wide comb', isCommon: true, hazards: [] },
  'family-photo': {
    name: 'Family photo',
    substitute: 'A quick stick-figure portrait',
    isCommon: true,
    hazards: [],
  },
  mug: { name: 'Unbreakable mug', substitute: 'A small plastic bowl', isCommon: true, hazards: [] },
  'mixing-bowl': {
    name: 'Plastic mixing bowl',
    substitute: 'A large food container',
    isCommon: true,
    hazards: [],
  },
  saucepan: { name: 'Small saucepan', substitute: 'A plastic bowl', isCommon: true, hazards: [] },
  colander: { name: 'Colander', substitute: 'A plastic bowl', isCommon: true, hazards: [] },
  'wooden-spoon': {
    name: 'Wooden spoon',
    substitute: 'A rubber spatula',
    isCommon: true,
    hazards: [],
  },
  spoon: { name: 'Shiny spoon', substitute: 'A metal ladle', isCommon: true, hazards: [] },

  // Toys
  'stuffed-animals': {
    name: 'Stuffed animals',
    substitute: 'Soft dolls',
    isCommon: true,
    hazards: [],
  },
  'toy-dinosaur': {
    name: 'Large toy dinosaur',
    substitute: 'Any big toy animal',
    isCommon: true,
    hazards: [],
  },
  'toy-cars': {
    name: 'Chunky toy cars',
    substitute: 'Small boxes with wheels drawn on',
    isCommon: true,
    hazards: [],
  },
  blocks: {
    name: 'Large toy blocks',
    substitute: 'Small empty boxes',
    isCommon: true,
    hazards: [],
  },
  bricks: {
    name: 'Small building bricks',
    substitute: 'Large toy blocks',
    isCommon: true,
    hazards: ['small-parts'],
  },
  books: { name: 'Picture books', substitute: 'Magazines', isCommon: true, hazards: [] },
  ball: { name: 'Large soft ball', substitute: 'A rolled-up sweater', isCommon: true, hazards: [] },
  'playing-cards': {
    name: 'Playing cards',
    substitute: 'Paper rectangles with numbers on them',
    isCommon: true,
    hazards: [],
  },
  dice: {
    name: 'Dice',
    substitute: 'Borrow them from a board game',
    isCommon: true,
    hazards: ['small-parts'],
  },

  // Food
  banana: {
    name: 'Bananas',
    substitute: 'A cucumber or zucchini',
    isCommon: true,
    hazards: ['food'],
  },
  clementines: {
    name: 'Clementines',
    substitute: 'Oranges or lemons',
    isCommon: true,
    hazards: ['food'],
  },
  apple: { name: 'Apples', substitute: 'Pears', isCommon: true, hazards: ['food'] },
  potato: { name: 'Large potato', substitute: 'A sweet potato', isCommon: true, hazards: ['food'] },
  carrot: {
    name: 'Carrots',
    substitute: 'Cones of orange paper',
    isCommon: true,
    hazards: ['food', 'choking-food'],
  },
  broccoli: {
    name: 'Broccoli',
    substitute: 'Leafy celery tops',
    isCommon: false,
    hazards: ['food', 'choking-food'],
  },
  eggs: {
    name: 'Eggs',
    substitute: 'Ovals cut from white paper',
    isCommon: true,
    hazards: ['food'],
    allergens: ['egg'],
  },
  bread: {
    name: 'Sliced bread',
    substitute: 'Two tortillas',
    isCommon: true,
    hazards: ['food'],
    allergens: ['gluten', 'dairy', 'egg'],
  },
  bagel: {
    name: 'Bagel',
    substitute: 'A ring cut from cardboard',
    isCommon: false,
    hazards: ['food'],
    allergens: ['gluten', 'egg'],
  },
  cereal: {
    name: 'Ring-shaped cereal',
    substitute: 'Small rings drawn on paper',
    isCommon: true,
    hazards: ['food'],
    allergens: ['gluten'],
  },
  crackers: {
    name: 'Crackers',
    substitute: 'Squares and circles of cardboard',
    isCommon: true,
    hazards: ['food'],
    allergens: ['gluten', 'dairy'],
  },
  cookies: {
    name: 'Plain cookies',
    substitute: 'Graham crackers',
    isCommon: false,
    hazards: ['food'],
    allergens: ['gluten', 'dairy', 'egg'],
  },
  pasta: {
    name: 'Dry bow-tie pasta',
    substitute: 'Small paper rectangles, twisted once',
    isCommon: false,
    hazards: ['food', 'small-parts'],
    allergens: ['gluten', 'egg'],
  },
  pretzels: {
    name: 'Pretzel sticks',
    substitute: 'Thin breadsticks',
    isCommon: false,
    hazards: ['food', 'choking-food'],
    allergens: ['gluten'],
  },
  marshmallows: {
    name: 'Marshmallows',
    substitute: 'Cotton balls',
    isCommon: false,
    hazards: ['food', 'choking-food'],
  },
  'candy-canes': {
    name: 'Candy canes',
    substitute: 'Striped canes cut from paper',
    isCommon: false,
    hazards: ['food', 'choking-food'],
  },
  popcorn: {
    name: 'Popped popcorn',
    substitute: 'Crumpled bits of white paper',
    isCommon: false,
    hazards: ['food', 'choking-food'],
    allergens: ['dairy'],
  },
  raisins: {
    name: 'Raisins',
    substitute: 'Dried cranberries',
    isCommon: false,
    hazards: ['food', 'choking-food'],
  },
  walnuts: {
    name: 'Walnuts in the shell',
    substitute: 'Balls of brown paper',
    isCommon: false,
    hazards: ['food', 'choking-food'],
    allergens: ['nuts'],
  },
  sprinkles: { name: 'Sprinkles', substitute: 'Colored sugar', isCommon: false, hazards: ['food'] },
} satisfies Record<string, Prop>;

export type PropId = keyof typeof PROP_DEFINITIONS;

export const PROPS: Record<PropId, Prop> = PROP_DEFINITIONS;

const PROPS_BY_NAME = new Map(
  Object.values(PROPS).map((prop) => [normalizeForSearch(prop.name), prop]),
);

/** Looks up a catalog prop by `name`, ignoring case, accents and extra whitespace. */
export function findPropByName(name: string): Prop | undefined {
  return PROPS_BY_NAME.get(normalizeForSearch(name));
}
