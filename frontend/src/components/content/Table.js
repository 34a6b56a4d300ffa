import { sumBy } from '@ascentile/rules/collections';
import { listLeafSpans } from '@ascentile/rules/markup';
import { ScrollView, View } from 'react-native';
import { createStyles, useFontScale } from '../../styles/theme.js';
import { RADIUS, SPACE } from '../../styles/tokens.js';
import { Paragraph } from './Paragraph.js';

const CHARACTER_WIDTH = 9;
const FORMULA_STAND_IN = 'formula';

// Inside an explanation on a phone that is 320 points wide.
const MIN_TABLE_WIDTH = 262;

function getCellText(spans) {
  return listLeafSpans({ type: 'paragraph', spans })
    .map(({ text }) => text ?? FORMULA_STAND_IN)
    .join('');
}

/** A column fits its longest word, and takes spare width in proportion to its longest cell. */
function getColumnStyle(cells, characterWidth) {
  const texts = cells.map(getCellText);
  const getMaxLength = (strings) => Math.max(1, ...strings.map(({ length }) => length));
  const width =
    getMaxLength(texts.flatMap((text) => text.split(' '))) * characterWidth + 2 * SPACE.sm;
  return { width, flexGrow: getMaxLength(texts) };
}

/** Returns the width that each column leaves for text in the narrowest table. */
function listMinTextWidths(columnStyles) {
  const spareWidth = Math.max(0, MIN_TABLE_WIDTH - sumBy(columnStyles, ({ width }) => width));
  const totalGrowth = sumBy(columnStyles, ({ flexGrow }) => flexGrow);
  return columnStyles.map(
    ({ width, flexGrow }) => width + (spareWidth * flexGrow) / totalGrowth - 2 * SPACE.sm,
  );
}

/** Scrolls sideways when its columns cannot fit. */
export function Table({ header, rows, graphics }) {
  const styles = useStyles();
  const characterWidth = CHARACTER_WIDTH * useFontScale();
  const allRows = [header, ...rows];
  const columnStyles = header.map((_, index) =>
    getColumnStyle(
      allRows.map((row) => row[index]),
      characterWidth,
    ),
  );
  const minTextWidths = listMinTextWidths(columnStyles);
  return (
    <ScrollView horizontal tabIndex={0} style={styles.frame} contentContainerStyle={styles.fill}>
      <View role="table" style={styles.fill}>
        {allRows.map((cells, rowIndex) => (
          <View key={rowIndex} role="row" style={[styles.row, rowIndex === 0 && styles.headerRow]}>
            {cells.map((spans, index) => (
              <View
                key={index}
                role={rowIndex === 0 ? 'columnheader' : 'cell'}
                style={[styles.cell, columnStyles[index]]}
              >
                <Paragraph
                  spans={spans}
                  graphics={graphics}
                  minWidth={minTextWidths[index]}
                  variant="small"
                  weight={rowIndex === 0 ? 'semibold' : 'regular'}
                />
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flexGrow: 0, borderWidth: 1, borderColor: colors.line, borderRadius: RADIUS.control },
  fill: { flexGrow: 1 },
  row: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.line },
  headerRow: { borderTopWidth: 0, backgroundColor: colors.mutedTint },
  cell: { padding: SPACE.sm },
}));
