import type { Interest } from '@/domain/enums';

import { ANIMALS_MOTIF } from './animals';
import { ART_MOTIF } from './art';
import { BAKING_MOTIF } from './baking';
import { BOOKS_MOTIF } from './books';
import { BUILDING_MOTIF } from './building';
import { DINOSAURS_MOTIF } from './dinosaurs';
import { FAIRY_TALES_MOTIF } from './fairyTales';
import { MUSIC_MOTIF } from './music';
import { NATURE_MOTIF } from './nature';
import { SPACE_MOTIF } from './space';
import { SPORTS_MOTIF } from './sports';
import { VEHICLES_MOTIF } from './vehicles';
import type { Motif } from './types';

export const MOTIFS: Record<Interest, Motif> = {
  animals: ANIMALS_MOTIF,
  dinosaurs: DINOSAURS_MOTIF,
  space: SPACE_MOTIF,
  vehicles: VEHICLES_MOTIF,
  music: MUSIC_MOTIF,
  sports: SPORTS_MOTIF,
  baking: BAKING_MOTIF,
  building: BUILDING_MOTIF,
  art: ART_MOTIF,
  books: BOOKS_MOTIF,
  nature: NATURE_MOTIF,
  'fairy tales': FAIRY_TALES_MOTIF,
};
