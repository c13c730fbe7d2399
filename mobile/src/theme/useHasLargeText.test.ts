import { renderHook } from '@testing-library/react-native';

import { mockWindowDimensions } from '../../test/mockWindowDimensions';
import { useHasLargeText } from './useHasLargeText';

it.each([
  [320, 1, false],
  [320, 1.15, true],
  [390, 1.15, false],
  [390, 1.3, true],
  [600, 3, false],
])('at width %i and fontScale %d, returns %s', (width, fontScale, expected) => {
  mockWindowDimensions({ width, fontScale });

  const { result } = renderHook(useHasLargeText);

  expect(result.current).toBe(expected);
});
