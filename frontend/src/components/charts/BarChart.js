import { clamp } from '@ascentile/rules/collections';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { useColors } from '../../styles/theme.js';

const BAR_WIDTH_SHARE = 0.7;
const MAX_BAR_WIDTH = 24;
const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 3;

/**
 * Vertical bars in equal slots, crossed by a dashed line at `referenceShare`.
 * @param {object} props
 * @param {{ share: number, color: string }[]} props.bars `share` is of the chart's `height`.
 * @param {(index: number) => void} [props.onSelect] Called for the bar under a tap or a drag.
 */
export function BarChart({ label, bars, referenceShare, height, onSelect }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const slotWidth = width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_SHARE);
  const referenceY = height * (1 - referenceShare);

  function selectBar({ nativeEvent }) {
    onSelect(clamp(Math.floor(nativeEvent.locationX / slotWidth), 0, bars.length - 1));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => Boolean(onSelect)}
      onResponderMove={selectBar}
      onResponderRelease={selectBar}
      style={styles.chart}
    >
      <Svg width="100%" height={height} aria-hidden>
        <Line
          x1={0}
          x2={width}
          y1={referenceY}
          y2={referenceY}
          stroke={colors.fieldLine}
          strokeDasharray="3 3"
        />
        {bars.map(({ share, color }, index) => {
          const barHeight = Math.max(MIN_BAR_HEIGHT, height * share);
          return (
            <Rect
              key={index}
              x={(index + 0.5) * slotWidth - barWidth / 2}
              y={height - barHeight}
              width={barWidth}
              height={barHeight}
              rx={BAR_RADIUS}
              fill={colors[color]}
            />
          );
        })}
      </Svg>
    </View>
  );
}

// `locationX` is relative to the touched view, which must be the chart and never one of its bars.
const styles = StyleSheet.create({ chart: { pointerEvents: 'box-only' } });
