import { useWindowDimensions } from 'react-native';

import { useFontScale } from './useFontScale';

const MIN_SCALED_WIDTH = 310;

/** True if the text scale leaves less room than the smallest phone has, so that columns must stack. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_SCALED_WIDTH;
}
