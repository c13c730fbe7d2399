import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ColorToken } from '../../theme/colors';
import { useColors } from '../../theme/themeHooks';
import { buildLinePath, createScale, getExtent } from './chartGeometry';

const WIDTH = 44;
const HEIGHT = 22;
const STROKE_WIDTH = 1.5;

interface SparklineProps {
  values: readonly number[];
  color: ColorToken;
}

/** A decorative trend line. Fewer than two values have no trend and render nothing. */
export function Sparkline({ values, color }: SparklineProps): ReactNode {
  const colors = useColors();
  if (values.length < 2) return null;
  const scaleX = createScale([0, values.length - 1], [STROKE_WIDTH, WIDTH - STROKE_WIDTH]);
  const scaleY = createScale(getExtent(values), [HEIGHT - STROKE_WIDTH, STROKE_WIDTH]);
  const points = values.map((value, index) => ({ x: scaleX(index), y: scaleY(value) }));
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Path
        d={buildLinePath(points)}
        fill="none"
        stroke={colors[color]}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
