import { StyleSheet } from 'react-native';
import { useColors } from '../../styles/theme.js';
import { RADIUS, SPACE } from '../../styles/tokens.js';
import { Icon } from './Icon.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

/** A small pill of text. Besides the usual tones it takes `accent`, for a hero card. */
export function Tag({ label, tone = 'brand', icon }) {
  const colors = useColors();
  const [background, color] = tone === 'accent' ? ['accent', 'onAccent'] : [`${tone}Tint`, tone];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption" weight="semibold" color={color} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
