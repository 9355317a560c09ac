import type { ColorRole, Part } from '@/printables/kit';

/** What an interest contributes to a craft. Line breaks mark where lettering wraps. */
export type Motif = {
  /** The first words of a craft's title. */
  title: string;
  /** The character, as a step names it after "the". */
  name: string;
  /** The small repeated symbol, in the plural. */
  tokenName: string;
  /** A sentence that ends the coloring step. */
  coloringTip: string;
  /** A movement that a toddler can copy, as a lowercase imperative. */
  action: string;
  /** An imaginary place, for signs and stories. */
  destination: string;
  dares: readonly [string, string, string];
  fortunes: readonly [string, string];
  /** Up to three lines of ten letters and spaces. */
  secretMessage: string;
  /** A pale color against which the character stands out. */
  backgroundColor: ColorRole;
  /** Both drawings are roughly square, at any scale: designs fit them into a box. */
  drawCharacter(): Part;
  drawToken(): Part;
};
