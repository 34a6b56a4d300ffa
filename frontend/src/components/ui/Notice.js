import { StyleSheet } from 'react-native';
import { useColors } from '../../styles/theme.js';
import { RADIUS, SPACE } from '../../styles/tokens.js';
import { Column } from './Column.js';
import { Icon } from './Icon.js';
import { Row } from './Row.js';
import { Text } from './Text.js';
import { useAnnouncement } from './useAnnouncement.js';

export function Notice({
  title,
  message,
  tone = 'notice',
  icon = 'information-circle-outline',
  ...props
}) {
  const backgroundColor = useColors()[`${tone}Tint`];
  useAnnouncement(props['aria-live'] && [title, message].filter(Boolean).join('. '));
  return (
    <Row accessible align="flex-start" style={[styles.notice, { backgroundColor }]} {...props}>
      <Icon name={icon} color={tone} />
      <Column fill>
        {title && (
          <Text variant="small" weight="semibold" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="small">{message}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { padding: SPACE.md, borderRadius: RADIUS.card } });
