import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { LargeTextProvider } from '../LargeTextProvider';
import { useIsLargeText } from '../useIsLargeText';

it.each([
  { width: 320, fontScale: 1, expected: false },
  { width: 320, fontScale: 1.3, expected: true },
  { width: 390, fontScale: 1.3, expected: false },
  { width: 390, fontScale: 2, expected: true },
  { width: 820, fontScale: 2, expected: false },
])('returns $expected at $width points and a font scale of $fontScale', ({ expected, ...size }) => {
  Dimensions.set({ window: { ...size, height: 800, scale: 2 } });
  const { result } = renderHook(useIsLargeText, { wrapper: LargeTextProvider });
  expect(result.current).toBe(expected);
});
