import type { ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { BRAND_ICON_COLORS, BRAND_MARK_PATH, BRAND_MARK_SIZE } from '../../../assets/brandMark';

const ICON_SIZE = 88;
const MARK_MARGIN = BRAND_MARK_SIZE / 3;
const TILE_SIZE = BRAND_MARK_SIZE + 2 * MARK_MARGIN;
const TILE_RADIUS = 0.225 * TILE_SIZE;

export function AppIcon(): ReactNode {
  return (
    <Svg aria-hidden width={ICON_SIZE} height={ICON_SIZE} viewBox={`0 0 ${TILE_SIZE} ${TILE_SIZE}`}>
      <Defs>
        <LinearGradient id="appIconGradient" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={BRAND_ICON_COLORS.top} />
          <Stop offset={1} stopColor={BRAND_ICON_COLORS.bottom} />
        </LinearGradient>
      </Defs>
      <Rect width={TILE_SIZE} height={TILE_SIZE} rx={TILE_RADIUS} fill="url(#appIconGradient)" />
      <Path
        d={BRAND_MARK_PATH}
        fill={BRAND_ICON_COLORS.mark}
        fillRule="evenodd"
        transform={`translate(${MARK_MARGIN} ${MARK_MARGIN})`}
      />
    </Svg>
  );
}
