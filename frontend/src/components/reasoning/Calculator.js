import { INITIAL_CALCULATOR, pressCalculatorKey } from '@ascentile/rules/examCalculator';
import { useReducer } from 'react';
import { createStyles } from '../../styles/theme.js';
import { RADIUS, SIZE, SPACE } from '../../styles/tokens.js';
import { Column, Icon, Row, Text, Touchable } from '../ui/index.js';
import { useAnnouncement } from '../ui/useAnnouncement.js';

const KEY_ROWS = [
  ['7', '8', '9', '÷', 'C'],
  ['4', '5', '6', '×', '⌫'],
  ['1', '2', '3', '−', '√'],
  ['±', '0', '.', '+', '='],
];

const KEY_NAMES = {
  '÷': 'Divide',
  '×': 'Multiply',
  '−': 'Subtract',
  '+': 'Add',
  '=': 'Equals',
  '√': 'Square root',
  '±': 'Change sign',
  '.': 'Point',
  '⌫': 'Delete',
  C: 'Clear',
};

function Key({ symbol, onPress }) {
  const styles = useStyles();
  const isFunction = !/[\d.±]/.test(symbol);
  return (
    <Touchable
      aria-label={KEY_NAMES[symbol]}
      onPress={onPress}
      style={[styles.key, isFunction && styles.functionKey]}
    >
      {symbol === '⌫' ? (
        <Icon name="backspace-outline" color="brand" />
      ) : (
        <Text
          variant="heading"
          weight="semibold"
          color={isFunction ? 'brand' : 'text'}
          maxFontSizeMultiplier={1.3}
        >
          {symbol}
        </Text>
      )}
    </Touchable>
  );
}

/** Keeps its number while it is not `isOpen`, so it can be put away to read the exhibit. */
export function Calculator({ isOpen }) {
  const styles = useStyles();
  const [{ display, operator }, pressKey] = useReducer(pressCalculatorKey, INITIAL_CALCULATOR);
  useAnnouncement(isOpen && display);
  if (!isOpen) return null;
  return (
    <Column role="group" aria-label="Calculator" gap="xs">
      <Row justify="space-between" style={styles.display}>
        <Text variant="heading" color="muted" maxFontSizeMultiplier={1.3}>
          {operator}
        </Text>
        <Column accessible role="status" aria-live="polite">
          <Text variant="title" maxFontSizeMultiplier={1.1}>
            {display.replace(/^-/, '−')}
          </Text>
        </Column>
      </Row>
      {KEY_ROWS.map((symbols) => (
        <Row key={symbols[0]} gap="xs">
          {symbols.map((symbol) => (
            <Key key={symbol} symbol={symbol} onPress={() => pressKey(symbol)} />
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  display: { paddingHorizontal: SPACE.sm },
  key: {
    flex: 1,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.page,
  },
  functionKey: { backgroundColor: colors.brandTint },
}));
