import type { Part } from '@/printables/kit';

import { CLOTHES } from './clothes';
import { CONTAINERS } from './containers';
import { COSTUMES } from './costumes';
import { DOODLES } from './doodles';
import { EFFECTS } from './effects';
import { ELVES } from './elves';
import { FACES } from './faces';
import { FURNITURE } from './furniture';
import { HOUSEHOLD } from './household';
import { LINENS } from './linens';
import { PAPER_CRAFTS } from './paperCrafts';
import { PLANTS } from './plants';
import { PRODUCE } from './produce';
import { SNACKS } from './snacks';
import { STATIONERY } from './stationery';
import { TOYS } from './toys';
import { TRANSPORT } from './transport';
import type { PropOptions } from './types';

export const PICTURE_PROPS = {
  ...CLOTHES,
  ...CONTAINERS,
  ...COSTUMES,
  ...DOODLES,
  ...EFFECTS,
  ...ELVES,
  ...FACES,
  ...FURNITURE,
  ...HOUSEHOLD,
  ...LINENS,
  ...PAPER_CRAFTS,
  ...PLANTS,
  ...PRODUCE,
  ...SNACKS,
  ...STATIONERY,
  ...TOYS,
  ...TRANSPORT,
};

export type PropName = keyof typeof PICTURE_PROPS;

export function drawProp(name: PropName, options: PropOptions): Part {
  return PICTURE_PROPS[name](options);
}
