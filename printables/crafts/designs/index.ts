import type { CraftDesign } from '../types';
import { BREAKFAST_PLACEMAT } from './breakfastPlacemat';
import { CAMPING_TENT } from './campingTent';
import { CODE_WHEEL } from './codeWheel';
import { COTTAGE } from './cottage';
import { COUNTDOWN_CHAIN } from './countdownChain';
import { DARE_CUBE } from './dareCube';
import { DOOR_HANGER } from './doorHanger';
import { FINGERPRINT_LIGHTS } from './fingerprintLights';
import { FORTUNE_TELLER } from './fortuneTeller';
import { HANDPRINT_CARD } from './handprintCard';
import { HIDDEN_PUZZLE } from './hiddenPuzzle';
import { JOY_BANNER } from './joyBanner';
import { LETTER_KIT } from './letterKit';
import { MAGIC_SNOW_GLOBE } from './magicSnowGlobe';
import { MAILBOX } from './mailbox';
import { MATCHING_CROWNS } from './matchingCrowns';
import { MOSAIC_SWEATER } from './mosaicSweater';
import { PARTY_HATS } from './partyHats';
import { PASSPORT } from './passport';
import { POP_UP_CARD } from './popUpCard';
import { SECRET_DOOR } from './secretDoor';
import { SKI_SET } from './skiSet';
import { SLEIGH } from './sleigh';
import { STICK_PUPPETS } from './stickPuppets';
import { TELEVISION } from './television';
import { TISSUE_BOX_BED } from './tissueBoxBed';

/** A seed picks by index, so reordering this list changes which craft each seed generates. */
export const DESIGNS: readonly CraftDesign[] = [
  FINGERPRINT_LIGHTS,
  MAGIC_SNOW_GLOBE,
  BREAKFAST_PLACEMAT,
  MOSAIC_SWEATER,
  HANDPRINT_CARD,
  CAMPING_TENT,
  DOOR_HANGER,
  STICK_PUPPETS,
  HIDDEN_PUZZLE,
  JOY_BANNER,
  MATCHING_CROWNS,
  SECRET_DOOR,
  PARTY_HATS,
  COUNTDOWN_CHAIN,
  TISSUE_BOX_BED,
  LETTER_KIT,
  SKI_SET,
  MAILBOX,
  DARE_CUBE,
  FORTUNE_TELLER,
  PASSPORT,
  CODE_WHEEL,
  POP_UP_CARD,
  SLEIGH,
  COTTAGE,
  TELEVISION,
];
