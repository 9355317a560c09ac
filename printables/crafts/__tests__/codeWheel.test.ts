import { INTERESTS } from '@/domain/enums';
import { createRandom } from '@/domain/random';
import { flattenPart } from '@/printables/kit';

import { assembleCraft } from '../assembleCraft';
import { CODE_WHEEL } from '../designs/codeWheel';
import { MOTIFS } from '../motifs';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

describe('the code wheel', () => {
  it.each(INTERESTS)('decodes the %s message with the key that its steps give', (interest) => {
    const motif = MOTIFS[interest];
    const random = createRandom(INTERESTS.indexOf(interest));
    const { pieces, steps } = assembleCraft(
      CODE_WHEEL.listParts({ ageBand: '9–12', motif, random }),
      '9–12',
    );
    const shift = ALPHABET.indexOf(steps.join().match(/until its (\w) lines up/)?.[1] ?? 'A');
    const card = pieces.find(({ label }) => label === 'message card');
    const codedLetters = flattenPart(card?.art).flatMap((mark) =>
      mark.kind === 'label' ? mark.text : [],
    );

    const decoded = codedLetters.map((letter) => ALPHABET.at(ALPHABET.indexOf(letter) - shift));

    expect(decoded.join('')).toBe(motif.secretMessage.replace(/\s/g, ''));
  });
});
