import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import {
  createBox,
  createOval,
  createSvg,
  type Curve,
  drawTint,
  paintPart,
  PALETTE,
  type Pen,
  transformPart,
} from '@/printables/kit';

import { drawEmblem, paintEmblemMask } from './emblem';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets');
const CANVAS_SIZE = 1024;
const CENTER = { x: CANVAS_SIZE / 2, y: CANVAS_SIZE / 2 };
const FILL_PEN: Pen = { mode: 'color', silhouetteWidth: 0, outlineWidth: 0, detailWidth: 0 };

function paintEmblem(scale: number, background?: Curve): string {
  return paintPart(
    [background && drawTint(background, 'pine'), transformPart(drawEmblem(), { ...CENTER, scale })],
    FILL_PEN,
  );
}

function renderIcon(content: string, size: number) {
  const svg = createSvg({ width: CANVAS_SIZE, height: CANVAS_SIZE }, [content]);
  return sharp(Buffer.from(svg)).resize(size, size);
}

async function writeIcons(): Promise<void> {
  const roundedTile = createBox(0, 0, CANVAS_SIZE, CANVAS_SIZE, 230);
  const disc = createOval(CENTER.x, CENTER.y, CANVAS_SIZE / 2);
  const images = {
    // The App Store rejects an icon that has an alpha channel.
    'icon.png': renderIcon(paintEmblem(1.15), 1024).flatten({ background: PALETTE.pine }),
    // Android may mask everything outside a circle of 61% of the width.
    'adaptive-icon.png': renderIcon(paintEmblem(0.72), 1024),
    // The disc keeps the emblem visible on both the light and the dark splash background.
    'splash-icon.png': renderIcon(paintEmblem(1, disc), 1024),
    'notification-icon.png': renderIcon(paintEmblemMask({ ...CENTER, scale: 1.5 }), 96),
    'favicon.png': renderIcon(paintEmblem(1.3, roundedTile), 48),
  };

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [fileName, image] of Object.entries(images)) {
    await image.png().toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

void writeIcons();
