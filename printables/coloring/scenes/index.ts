import type { ColoringTheme } from '@/domain/enums';

import type { Scene } from '../scene';
import { COOKIE_SCENES } from './cookies';
import { ELF_SCENES } from './elf';
import { SLEIGH_SCENES } from './sleigh';
import { SNOW_VILLAGE_SCENES } from './snowVillage';
import { TREE_SCENES } from './tree';

export const SCENES: Record<ColoringTheme, readonly Scene[]> = {
  elf: ELF_SCENES,
  tree: TREE_SCENES,
  cookies: COOKIE_SCENES,
  sleigh: SLEIGH_SCENES,
  'snow-village': SNOW_VILLAGE_SCENES,
};
