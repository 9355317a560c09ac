import { getLocales } from 'expo-localization';

import type { PaperSize } from '@/domain/enums';

const LETTER_REGIONS = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

export function getDefaultPaperSize(): PaperSize {
  const { regionCode } = getLocales()[0];
  return regionCode && LETTER_REGIONS.has(regionCode) ? 'letter' : 'a4';
}
