import sharp from 'sharp';

import { drawMascot, MASCOT_SCENES } from '@/printables/mascot';
import { getItem } from '@/printables/kit';

export const SAMPLE_PHOTO_SIZE = { width: 1600, height: 1200 };

const SUBJECT_EDGE_PIXELS = 900;
const WALL_COLORS = ['#35607a', '#8a5a44', '#3f6b55', '#6b4f7d', '#9a7440'];
const BULB_COLORS = ['#ffd98a', '#ff9d8a', '#a8e6c1'];
const BULB_COUNT = 13;

/** A lamplit wall with a shelf and a string of lights. */
function drawRoom(wallColor: string): string {
  const { width, height } = SAMPLE_PHOTO_SIZE;
  const bulbs = Array.from({ length: BULB_COUNT }, (_, index) => {
    const progress = (index + 0.5) / BULB_COUNT;
    const center = `cx="${progress * width}" cy="${54 + 400 * progress * (1 - progress)}"`;
    const fill = `fill="${BULB_COLORS[index % BULB_COLORS.length]}"`;
    return `<circle ${center} r="36" ${fill} opacity="0.22"/><circle ${center} r="15" ${fill}/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <radialGradient id="light" cy="0.55" r="0.75">
      <stop stop-color="#fff1d0" stop-opacity="0.6"/><stop offset="1" stop-opacity="0.35"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="${wallColor}"/>
    <rect y="80%" width="100%" height="20%" fill="#a9794c"/>
    <rect width="100%" height="100%" fill="url(#light)"/>
    <path d="M0 40Q${width / 2} 240 ${width} 40" fill="none" stroke="#22302a" stroke-width="5"/>
    ${bulbs.join('')}
  </svg>`;
}

/** Returns a JPEG of the elf in a room. Consecutive values of `index` give different pictures. */
export async function renderSamplePhoto(index: number): Promise<Blob> {
  const subjectSvg = drawMascot(getItem(MASCOT_SCENES, index % MASCOT_SCENES.length));
  const subject = await sharp(Buffer.from(subjectSvg)).resize(SUBJECT_EDGE_PIXELS).png().toBuffer();
  const jpeg = await sharp(Buffer.from(drawRoom(getItem(WALL_COLORS, index % WALL_COLORS.length))))
    .composite([{ input: subject, left: 350, top: 210 }])
    .jpeg()
    .toBuffer();
  return new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' });
}
