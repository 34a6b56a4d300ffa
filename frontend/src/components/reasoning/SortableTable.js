import { sortBy } from '@ascentile/rules/collections';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles, useFontScale } from '../../styles/theme.js';
import { RADIUS, SIZE } from '../../styles/tokens.js';
import { Column, Icon, Text, Touchable } from '../ui/index.js';
import { formatExhibitValue } from './exhibitText.js';

const HEADING_CHARACTER_WIDTH = 7.5;
const CELL_CHARACTER_WIDTH = 9;
const CELL_PADDING = 6;

const SORT_ICONS = { none: 'swap-vertical', ascending: 'arrow-up', descending: 'arrow-down' };

function getTextWidth(heading, cells) {
  return Math.max(
    ...heading.split(' ').map((word) => word.length * HEADING_CHARACTER_WIDTH),
    ...cells.map((cell) => formatExhibitValue(cell).length * CELL_CHARACTER_WIDTH),
  );
}

function sortRows(rows, { columnIndex, direction }) {
  if (direction === 'none') return rows;
  const ascending = sortBy(rows, (row) => row[columnIndex]);
  return direction === 'ascending' ? ascending : ascending.reverse();
}

function Heading({ text, direction, isNumeric, style, onPress }) {
  const styles = useStyles();
  const color = direction === 'none' ? 'text' : 'brand';
  return (
    <View role="columnheader" style={style}>
      <Touchable
        aria-label={direction === 'none' ? `Sort by ${text}` : `${text}, sorted ${direction}`}
        onPress={onPress}
        style={[styles.heading, isNumeric && styles.numeric]}
      >
        <Text
          variant="caption"
          weight="semibold"
          color={color}
          align={isNumeric ? 'right' : 'left'}
        >
          {text}
        </Text>
        <Icon
          name={SORT_ICONS[direction]}
          size={14}
          color={direction === 'none' ? 'muted' : 'brand'}
        />
      </Touchable>
    </View>
  );
}

/** A Table Analysis exhibit. It scrolls sideways when its columns cannot fit. */
export function SortableTable({ columns, rows }) {
  const styles = useStyles();
  const fontScale = useFontScale();
  const [sort, setSort] = useState({ columnIndex: null, direction: 'none' });
  const getDirection = (index) => (index === sort.columnIndex ? sort.direction : 'none');
  const isNumeric = (index) => typeof rows[0][index] === 'number';

  const columnStyles = columns.map((heading, index) => {
    const textWidth =
      fontScale *
      getTextWidth(
        heading,
        rows.map((row) => row[index]),
      );
    const width = Math.max(SIZE.touch, textWidth + 2 * CELL_PADDING);
    return [{ width, flexGrow: 1 }, index === sort.columnIndex && styles.sorted];
  });

  function toggleSort(columnIndex) {
    setSort({
      columnIndex,
      direction: getDirection(columnIndex) === 'ascending' ? 'descending' : 'ascending',
    });
  }

  return (
    <Column gap="xs">
      <ScrollView
        horizontal
        persistentScrollbar
        tabIndex={0}
        style={styles.frame}
        contentContainerStyle={styles.fill}
      >
        <View role="table" style={styles.fill}>
          <View role="row" style={styles.headerRow}>
            {columns.map((heading, index) => (
              <Heading
                key={heading}
                text={heading}
                direction={getDirection(index)}
                isNumeric={isNumeric(index)}
                style={columnStyles[index]}
                onPress={() => toggleSort(index)}
              />
            ))}
          </View>
          {sortRows(rows, sort).map((row, rowIndex) => (
            <View key={rowIndex} role="row" style={styles.row}>
              {row.map((cell, index) => (
                <View
                  key={index}
                  role="cell"
                  style={[styles.cell, isNumeric(index) && styles.numeric, columnStyles[index]]}
                >
                  <Text variant="small" style={styles.digits}>
                    {formatExhibitValue(cell)}
                  </Text>
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
      <Text variant="caption" color="muted">
        Tap a heading to sort by it.
      </Text>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flexGrow: 0, borderWidth: 1, borderColor: colors.line, borderRadius: RADIUS.control },
  fill: { flexGrow: 1 },
  headerRow: { flexDirection: 'row', backgroundColor: colors.page },
  heading: {
    flexGrow: 1,
    minHeight: SIZE.touch,
    justifyContent: 'flex-end',
    padding: CELL_PADDING,
  },
  row: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.line },
  cell: { padding: CELL_PADDING },
  numeric: { alignItems: 'flex-end' },
  sorted: { backgroundColor: colors.brandTint },
  digits: { fontVariant: ['tabular-nums'] },
}));
