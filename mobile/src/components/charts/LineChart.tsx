import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import type { ColorToken } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { Text } from '../Text';
import {
  createScale,
  findNearestIndex,
  getAxisTicks,
  getExtent,
  type Point,
} from './chartGeometry';
import { LinePlot } from './LinePlot';

const PLOT_HEIGHT = 132;
/** Half an axis label's height, which also leaves room for the marker. */
const PLOT_INSET = 7;
const DRAG_THRESHOLDS: [number, number] = [-6, 6];
const SCRUB_HOLD_DURATION_MS = 150;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LineChartProps {
  /** At least one point, in ascending `x`. */
  points: readonly Point[];
  color: ColorToken;
  /** The chart's text alternative. */
  summary: string;
  formatX: (x: number) => string;
  formatY: (y: number) => string;
  /** The smallest difference in `y` that `formatY` shows. */
  minYStep: number;
  /** Returns the text that a screen reader announces for the point at `index`. */
  describePoint: (index: number) => string;
  /** The point under the user's finger. The parent displays its value. */
  selectedIndex: number | null;
  onSelectIndex: (index: number | null) => void;
}

function AxisLabel({ children }: { children: string }): ReactNode {
  return (
    <Text variant="figureMicro" color="textMuted" isCompact>
      {children}
    </Text>
  );
}

/** A line chart with labelled axes, a zero line, and scrubbing by drag or by press and hold. */
export function LineChart({
  points,
  color,
  summary,
  formatX,
  formatY,
  minYStep,
  describePoint,
  selectedIndex,
  onSelectIndex,
}: LineChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const ticks = getAxisTicks(
    points.map(({ y }) => y),
    minYStep,
  );
  const [minX, maxX] = getExtent(points.map(({ x }) => x));
  const scaleX = createScale([minX, maxX], [PLOT_INSET, width - PLOT_INSET]);
  const scaleY = createScale(getExtent(ticks), [PLOT_HEIGHT - PLOT_INSET, PLOT_INSET]);
  const pixelPoints = points.map(({ x, y }) => ({ x: scaleX(x), y: scaleY(y) }));
  const xLabels = [...new Set([minX, (minX + maxX) / 2, maxX].map((x) => formatX(x)))];
  const lastIndex = points.length - 1;
  const currentIndex = Math.min(selectedIndex ?? lastIndex, lastIndex);

  function addScrubbing(gesture: PanGesture): PanGesture {
    const selectNearest = ({ x }: Point): void => onSelectIndex(findNearestIndex(pixelPoints, x));
    return gesture
      .runOnJS(true)
      .onStart(selectNearest)
      .onUpdate(selectNearest)
      .onEnd(() => onSelectIndex(null));
  }

  function stepSelection({ nativeEvent }: AccessibilityActionEvent): void {
    const index = currentIndex + (nativeEvent.actionName === 'increment' ? 1 : -1);
    onSelectIndex(index > lastIndex ? null : Math.max(index, 0));
  }

  const scrubGesture = Gesture.Race(
    // A drag that is mostly vertical scrolls the page.
    addScrubbing(Gesture.Pan().activeOffsetX(DRAG_THRESHOLDS).failOffsetY(DRAG_THRESHOLDS)),
    addScrubbing(Gesture.Pan().activateAfterLongPress(SCRUB_HOLD_DURATION_MS)),
  );

  return (
    <View
      accessible
      // iOS has no trait for `role="slider"`, so VoiceOver could not step through the points.
      accessibilityRole="adjustable"
      aria-label={summary}
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={currentIndex}
      aria-valuetext={describePoint(currentIndex)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={stepSelection}
    >
      <View style={styles.plotRow}>
        <GestureDetector gesture={scrubGesture}>
          <View
            collapsable={false}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
            style={styles.plot}
          >
            <LinePlot
              width={width}
              height={PLOT_HEIGHT}
              points={pixelPoints}
              gridYs={ticks.map(scaleY)}
              zeroY={scaleY(0)}
              color={color}
              selectedIndex={selectedIndex}
            />
          </View>
        </GestureDetector>
        <View style={styles.yAxis}>
          {ticks.map((tick) => (
            <AxisLabel key={tick}>{formatY(tick)}</AxisLabel>
          ))}
        </View>
      </View>
      <View style={[styles.xAxis, xLabels.length === 1 && styles.centered, { width }]}>
        {xLabels.map((label) => (
          <AxisLabel key={label}>{label}</AxisLabel>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plotRow: { flexDirection: 'row', gap: SPACING.sm, height: PLOT_HEIGHT },
  plot: { flex: 1 },
  yAxis: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  xAxis: {
    height: 22,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    overflow: 'hidden',
  },
  centered: { justifyContent: 'center' },
});
