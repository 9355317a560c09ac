import { createRandom } from '@/domain/random';
import { getItem, type Part } from '@/printables/kit';
import { drawCat, drawMouse, drawPuppy, drawTeddy } from '@/printables/parts/animals/pets';
import { drawReindeerHead } from '@/printables/parts/animals/reindeer';
import { drawBunny, drawFox, drawOwl, drawPenguin } from '@/printables/parts/animals/wildlife';
import type { PartContext } from '@/printables/parts/context';
import { drawElfHead } from '@/printables/parts/elf';
import { drawDecoratedTree } from '@/printables/parts/indoors/furniture';
import { drawGift } from '@/printables/parts/indoors/gifts';
import { drawDrum, drawToyTrain } from '@/printables/parts/indoors/toys';
import { drawStocking, drawWreath } from '@/printables/parts/indoors/wallDecor';
import { drawCocoaMug } from '@/printables/parts/kitchen/cookware';
import { drawCupcake, drawGingerbreadHouse } from '@/printables/parts/kitchen/sweets';
import { drawCottage } from '@/printables/parts/outdoors/buildings';
import { drawSmilingStar } from '@/printables/parts/outdoors/sky';
import { drawLittleSnowman } from '@/printables/parts/outdoors/yard';

/** One for each day of the default season. */
const MOTIFS: readonly ((context: PartContext) => Part)[] = [
  () => drawElfHead({ expression: 'grin' }),
  drawLittleSnowman,
  drawGift,
  drawPenguin,
  drawCocoaMug,
  drawStocking,
  drawFox,
  drawWreath,
  () => drawElfHead({ expression: 'wink' }),
  drawGingerbreadHouse,
  drawTeddy,
  drawSmilingStar,
  drawToyTrain,
  drawOwl,
  drawCupcake,
  drawPuppy,
  () => drawElfHead({ expression: 'laugh' }),
  drawDrum,
  drawBunny,
  drawCottage,
  drawCat,
  drawMouse,
  () => drawReindeerHead('smile'),
  drawDecoratedTree,
];

export function createPartContext(seed: number): PartContext {
  return { random: createRandom(seed), detailLevel: 1 };
}

export function drawMotif(index: number): Part {
  return getItem(MOTIFS, index % MOTIFS.length)(createPartContext(index));
}
