import { createBlob, drawTint, type Part, transformPart } from '@/printables/kit';
import { drawReindeer } from '@/printables/parts/animals/reindeer';
import { drawFox } from '@/printables/parts/animals/wildlife';
import { drawElf, ELF_POSES } from '@/printables/parts/elf';
import { drawDecoratedTree } from '@/printables/parts/indoors/furniture';
import { drawGift } from '@/printables/parts/indoors/gifts';
import { drawCottage } from '@/printables/parts/outdoors/buildings';
import { drawPine } from '@/printables/parts/outdoors/plants';
import { drawMoon } from '@/printables/parts/outdoors/sky';
import { drawLittleSnowman, drawMailbox } from '@/printables/parts/outdoors/yard';

import { createPartContext } from './motifs';
import { drawSparkles } from './ornaments';

const SCENES = {
  arrival: (): Part[] => [
    drawSparkles('-290,-180 -130,-170 -20,-150 60,-185 130,-160 318,-190'),
    transformPart(drawPine(), { x: -285, y: -38, scale: 1.3 }),
    transformPart(drawCottage(createPartContext(1)), { x: -185, y: -38, scale: 1.5 }),
    transformPart(drawPine(), { x: -92, y: -40 }),
    transformPart(drawLittleSnowman(), { x: -5, y: -22, scale: 1.3 }),
    transformPart(drawMailbox(), { x: 105, y: -26, scale: 1.3 }),
    transformPart(drawElf({ ...ELF_POSES.wave, expression: 'grin' }), { x: 235, y: -20 }),
  ],
  goodbye: (): Part[] => [
    drawSparkles('-300,-185 -225,-160 -70,-150 -10,-185 130,-200 318,-190'),
    transformPart(drawMoon(), { x: -150, y: -172 }),
    transformPart(drawPine(), { x: -280, y: -36, scale: 1.4 }),
    transformPart(drawPine(), { x: -205, y: -42 }),
    transformPart(drawFox(), { x: -95, y: -24, scale: 1.2 }),
    transformPart(drawReindeer(), { x: 70, y: -22, scale: 1.6 }),
    transformPart(drawElf({ ...ELF_POSES.wave, expression: 'smile' }), { x: 235, y: -20 }),
  ],
  cover: (): Part[] => [
    drawSparkles('-305,-340 -150,-380 -135,-290 165,-360 235,-300 305,-370 310,-230 -315,-230'),
    transformPart(drawDecoratedTree(createPartContext(1)), { x: -225, y: -36, scale: 2 }),
    transformPart(drawLittleSnowman(), { x: 245, y: -34, scale: 2.6 }),
    transformPart(drawGift(createPartContext(2)), { x: 150, y: -18, scale: 1.5 }),
    transformPart(drawElf({ ...ELF_POSES.cheer, expression: 'grin' }), { y: -18, scale: 1.85 }),
  ],
};

/** Layers that stand on y 0 and span x ±345. The cover is 400 tall and the others 220. */
export function drawSnowScene(name: keyof typeof SCENES): Part[] {
  const ground = createBlob(
    '-345,-24 -290,-56 -150,-60 0,-48 170,-58 300,-52 345,-22 280,-3 0,0 -280,-3',
  );
  return [drawTint(ground, 'snow'), ...SCENES[name]()];
}
