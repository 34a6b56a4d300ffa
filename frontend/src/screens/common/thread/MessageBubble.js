import { memo } from 'react';
import { View } from 'react-native';
import { Column, Icon, Row, Text } from '../../../components/ui/index.js';
import { createStyles } from '../../../styles/theme.js';
import { CARD_SHADOW, RADIUS, SPACE } from '../../../styles/tokens.js';
import { formatTime } from '../../../utils/dates.js';
import { FailureActions } from './FailureActions.js';

function describeDelivery({ state, sentAt, failure }, isOwn) {
  if (state === 'failed')
    return { icon: 'alert-circle', color: 'wrong', text: `Failed to send. ${failure}` };
  if (state === 'queued') return { icon: 'time-outline', color: 'muted', text: 'Waiting to send' };
  return { icon: isOwn ? 'checkmark' : null, color: 'muted', text: formatTime(sentAt) };
}

export const MessageBubble = memo(function MessageBubble({ message, isOwn }) {
  const styles = useStyles();
  const { icon, color, text } = describeDelivery(message, isOwn);
  return (
    <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
      <View
        accessible
        role="group"
        aria-label={isOwn ? `You: ${message.body}` : message.body}
        style={[styles.bubble, isOwn ? styles.own : styles.received]}
      >
        <Text selectable color={isOwn ? 'onHero' : 'text'}>
          {message.body}
        </Text>
      </View>
      <Row gap="xs" style={styles.delivery}>
        <Text variant="caption" color={color} align="right" style={styles.deliveryText}>
          {text}
        </Text>
        {icon && <Icon name={icon} size={14} color={color} />}
      </Row>
      {message.state === 'failed' && <FailureActions clientId={message.clientId} />}
    </Column>
  );
});

const useStyles = createStyles((colors) => ({
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.hero,
  },
  own: { borderBottomRightRadius: SPACE.xs, backgroundColor: colors.hero },
  received: { ...CARD_SHADOW, borderBottomLeftRadius: SPACE.xs, backgroundColor: colors.card },
  delivery: { maxWidth: '85%', paddingHorizontal: SPACE.xs },
  deliveryText: { flexShrink: 1 },
}));
