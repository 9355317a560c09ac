import type { PropOptions } from './types';

/** Returns the part of a layer's `text` that belongs to the copy at `index`. */
export function getCopyText({ text = '', index }: PropOptions): string {
  return text.split('|')[index] ?? '';
}
