import sharp from 'sharp';

import { BUILT_IN_IDEAS } from '@/content/ideas';
import { drawIdeaPicture } from '@/printables/ideaPictures';
import { getItem } from '@/printables/kit';

export const SAMPLE_PHOTO_SIZE = { width: 1600, height: 1200 };

/** Returns the idea's drawing as a JPEG. */
export async function renderIdeaPhoto(ideaId: string | null): Promise<Blob> {
  const svg = Buffer.from(drawIdeaPicture(ideaId));
  const jpeg = await sharp(svg).resize(SAMPLE_PHOTO_SIZE).jpeg().toBuffer();
  return new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' });
}

/** Consecutive values of `index` give different pictures. */
export function renderSamplePhoto(index: number): Promise<Blob> {
  return renderIdeaPhoto(getItem(BUILT_IN_IDEAS, index % BUILT_IN_IDEAS.length).id);
}
