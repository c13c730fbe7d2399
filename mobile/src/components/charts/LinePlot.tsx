import { useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import type { ColorToken } from '../../theme/colors';
import { useColors } from '../../theme/themeHooks';
import { buildLinePath, getExtent, type Point } from './chartGeometry';

const AREA_OPACITY = 0.28;

interface LinePlotProps {
  width: number;
  height: number;
  /** In pixels, as are `gridYs` and `zeroY`. */
  points: readonly Point[];
  gridYs: readonly number[];
  zeroY: number;
  color: ColorToken;
  selectedIndex: number | null;
}

/** Draws a line with its area fading towards zero, and marks the selected or the last point. */
export function LinePlot({
  width,
  height,
  points,
  gridYs,
  zeroY,
  color,
  selectedIndex,
}: LinePlotProps): ReactNode {
  const colors = useColors();
  const gradientId = useId();
  const linePath = buildLinePath(points);
  const [firstX, lastX] = getExtent(points.map(({ x }) => x));
  const marker = points.at(selectedIndex ?? -1);
  return (
    <Svg aria-hidden width={width} height={height}>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={0}
          y2={height}
        >
          <Stop offset={0} stopColor={colors[color]} stopOpacity={AREA_OPACITY} />
          <Stop offset={zeroY / height} stopColor={colors[color]} stopOpacity={0} />
          <Stop offset={1} stopColor={colors[color]} stopOpacity={AREA_OPACITY} />
        </LinearGradient>
      </Defs>
      {gridYs.map((y) => (
        <Line
          key={y}
          x1={0}
          x2={width}
          y1={y}
          y2={y}
          stroke={y === zeroY ? colors.borderStrong : colors.borderSubtle}
        />
      ))}
      <Path d={`${linePath}L${lastX} ${zeroY}L${firstX} ${zeroY}Z`} fill={`url(#${gradientId})`} />
      <Path
        d={linePath}
        fill="none"
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {marker && selectedIndex !== null && (
        <Line
          x1={marker.x}
          x2={marker.x}
          y1={0}
          y2={height}
          stroke={colors.textMuted}
          strokeDasharray="3 3"
        />
      )}
      {marker && (
        <Circle
          cx={marker.x}
          cy={marker.y}
          r={4.5}
          fill={colors[color]}
          stroke={colors.surfaceBase}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}
