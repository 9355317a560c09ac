export { buildColoringDocument } from './coloringPage';
export { buildCraftDocument, buildCraftTemplateDocument } from './craft';
export { buildKeepsakeDocument, type PrintableKeepsake } from './keepsake/keepsake';
export type { PageSetup, PrintableDocument } from './layout/page';
export type { PrintablePhoto } from './layout/photoGrid';
export { buildLetterDocument, MAX_LETTER_LENGTH } from './letter';
export { buildNoteCardsDocument } from './noteCards';
export { buildPhotoDocument } from './photo';
export { buildSeasonPlanDocument } from './seasonPlan';
