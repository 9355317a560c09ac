import { PALETTES } from '../palette';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a #RRGGBB color. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrast(colorPair: string[]): number {
  const luminances = colorPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(['light', 'dark'] as const)('every %s text color meets WCAG AA contrast', (scheme) => {
  const { colors, tones } = PALETTES[scheme];
  const toneColors = Object.values(tones);
  const foregrounds = [colors.text, colors.muted, ...toneColors.map((tone) => tone.text)];
  const backgrounds = [
    colors.canvas,
    colors.card,
    colors.inset,
    ...toneColors.map((tone) => tone.tint),
  ];
  const colorPairs = [
    ...foregrounds.flatMap((text) => backgrounds.map((background) => [text, background])),
    ...toneColors.map((tone) => [colors.onFill, tone.fill]),
  ];
  expect(colorPairs.filter((pair) => getContrast(pair) < MIN_TEXT_CONTRAST)).toEqual([]);
});
