import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Rect, Text as SvgText } from 'react-native-svg';
import { useColors } from '../../styles/theme.js';
import { FONTS } from '../../styles/tokens.js';
import { Column, Row, Text } from '../ui/index.js';
import { layOutChart, PLOT, VIEW_BOX } from './chartLayout.js';
import { describeChart } from './exhibitText.js';

const MARKER_RADIUS = 4;
const BAR_GROUP_SHARE = 0.66;
const TICK_FONT_SIZE = 11;
const LEGEND_MARK_SIZE = 12;

// The second series is hollow and dashed, so that colour is not what tells the two apart.
function useSeriesPaint(seriesIndex) {
  const colors = useColors();
  return seriesIndex === 0
    ? { fill: colors.brand, stroke: colors.brand, strokeWidth: 1.5 }
    : { fill: colors.noticeTint, stroke: colors.notice, strokeWidth: 1.5 };
}

function Axes({ xTicks, yTicks, baselineY, hasVerticalGrid }) {
  const colors = useColors();
  const font = { fill: colors.muted, fontSize: TICK_FONT_SIZE, fontFamily: FONTS.regular };
  return (
    <G>
      {yTicks.map(({ label, position }) => (
        <G key={label}>
          <Line
            x1={PLOT.left}
            x2={PLOT.right}
            y1={position}
            y2={position}
            stroke={colors.fieldLine}
            strokeOpacity={0.35}
          />
          <SvgText x={PLOT.left - 6} y={position + 4} textAnchor="end" {...font}>
            {label}
          </SvgText>
        </G>
      ))}
      {xTicks.map(({ label, position }) => (
        <G key={label}>
          {hasVerticalGrid && (
            <Line
              x1={position}
              x2={position}
              y1={PLOT.top}
              y2={PLOT.bottom}
              stroke={colors.fieldLine}
              strokeOpacity={0.35}
            />
          )}
          <SvgText x={position} y={PLOT.bottom + 17} textAnchor="middle" {...font}>
            {label}
          </SvgText>
        </G>
      ))}
      <Line
        x1={PLOT.left}
        x2={PLOT.right}
        y1={baselineY}
        y2={baselineY}
        stroke={colors.fieldLine}
      />
    </G>
  );
}

function Series({ type, seriesIndex, layout: { seriesPoints, slotWidth, baselineY } }) {
  const paint = useSeriesPaint(seriesIndex);
  const points = seriesPoints[seriesIndex];
  if (type === 'bar') {
    const width = (BAR_GROUP_SHARE * slotWidth) / seriesPoints.length;
    const offset = (seriesIndex - seriesPoints.length / 2) * width;
    return points.map(([x, y], index) => (
      <Rect
        key={index}
        x={x + offset + 1}
        y={Math.min(y, baselineY)}
        width={width - 2}
        height={Math.abs(baselineY - y)}
        {...paint}
        strokeWidth={1}
      />
    ));
  }
  return (
    <G>
      {type === 'line' && (
        <Polyline
          points={points.join(' ')}
          {...paint}
          fill="none"
          strokeDasharray={seriesIndex === 0 ? undefined : '5 3'}
        />
      )}
      {points.map(([x, y], index) => (
        <Circle key={index} cx={x} cy={y} r={MARKER_RADIUS} {...paint} />
      ))}
    </G>
  );
}

function LegendEntry({ name, seriesIndex }) {
  const center = LEGEND_MARK_SIZE / 2;
  return (
    <Row gap="xs">
      <Svg width={LEGEND_MARK_SIZE} height={LEGEND_MARK_SIZE}>
        <Circle cx={center} cy={center} r={center - 1} {...useSeriesPaint(seriesIndex)} />
      </Svg>
      <Text variant="caption">{name}</Text>
    </Row>
  );
}

/** A Graphics Interpretation exhibit: a bar, line or scatter chart of one or two series. */
export function ExhibitChart({ chart }) {
  const { type, xLabel, yLabel, series } = chart;
  const layout = layOutChart(chart);
  return (
    <Column accessible role="img" aria-label={describeChart(chart)} gap="xs" style={styles.chart}>
      <Row justify="space-between" wrap>
        <Text variant="caption" weight="semibold">
          {yLabel}
        </Text>
        {series.length > 1 && (
          <Row gap="md">
            {series.map(({ name }, index) => (
              <LegendEntry key={name} name={name} seriesIndex={index} />
            ))}
          </Row>
        )}
      </Row>
      <View style={styles.plot}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
          <Axes {...layout} hasVerticalGrid={type !== 'bar'} />
          {series.map(({ name }, index) => (
            <Series key={name} type={type} seriesIndex={index} layout={layout} />
          ))}
        </Svg>
      </View>
      <Text variant="caption" weight="semibold" align="center">
        {xLabel}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  plot: { width: '100%', aspectRatio: VIEW_BOX.width / VIEW_BOX.height },
});
