import { useState } from 'react';
import { TextInput } from 'react-native';
import { createStyles, useColors } from '../../styles/theme.js';
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACE, TYPE } from '../../styles/tokens.js';
import { Column, Icon, Row, Text } from '../ui/index.js';
import { FieldError } from './FieldError.js';

/** With `hideLabel`, the label is shown as the placeholder. Other props go to TextInput. */
export function TextField({ label, hideLabel, hint, error, icon, inputStyle, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs">
      {!hideLabel && (
        <Text variant="small" weight="semibold" aria-hidden>
          {label}
        </Text>
      )}
      <Row
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          isFocused && Boolean(error) && styles.invalidFocused,
        ]}
      >
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          placeholder={hideLabel ? label : undefined}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, props.multiline && styles.multiline, inputStyle]}
          {...props}
        />
      </Row>
      <FieldError message={error} />
      {Boolean(hint) && !error && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    paddingHorizontal: SPACE.lg,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  invalid: { borderColor: colors.wrong },
  invalidFocused: { boxShadow: `0 0 0 1px ${colors.wrong}` },
  // The box draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.button,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 2 * SIZE.button,
    paddingVertical: SPACE.md,
    lineHeight: TYPE.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
