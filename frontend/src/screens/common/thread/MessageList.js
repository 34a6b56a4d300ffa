import { getLocalDateKey, MINUTE_MS } from '@ascentile/rules/time';
import { FlatList, StyleSheet } from 'react-native';
import { CONTENT_STYLE } from '../../../components/navigation/Screen.js';
import { Column, Row, Tag, Text } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useNow } from '../../../hooks/useNow.js';
import { SPACE } from '../../../styles/tokens.js';
import { formatDay } from '../../../utils/dates.js';
import { MessageBubble } from './MessageBubble.js';

function describeStatus(thread, lastMessage, role) {
  if (lastMessage.state !== 'sent') return null;
  if (thread.status === 'closed') return 'Resolved. A new message opens it again.';
  if (role === 'learner' && thread.status === 'open') {
    return `Sent. ${thread.tutorName ?? 'A tutor'} will reply here.`;
  }
  return role === 'tutor' && thread.tutorId === null ? 'Reply to take this conversation.' : null;
}

const startsNewDay = (message, previous) =>
  !previous || getLocalDateKey(previous.sentAt) !== getLocalDateKey(message.sentAt);

/** `messages` are newest first. The list is inverted, so it rests on the latest as the keyboard opens. */
export function MessageList({ thread, messages, onEndReached }) {
  const { role, userId } = useAccount();
  const now = useNow(MINUTE_MS);
  const status = !thread.isUnavailable && describeStatus(thread, messages[0], role);
  return (
    <FlatList
      inverted
      tabIndex={0}
      data={messages}
      keyExtractor={({ senderId, clientId }) => `${senderId}:${clientId}`}
      renderItem={({ item, index }) => (
        <Column gap="md" style={styles.cell}>
          {startsNewDay(item, messages[index + 1]) && (
            <Row justify="center">
              <Tag tone="muted" label={formatDay(item.sentAt, now)} />
            </Row>
          )}
          <MessageBubble message={item} isOwn={item.senderId === userId} />
          {index === 0 && Boolean(status) && (
            <Text variant="caption" color="muted" align="center">
              {status}
            </Text>
          )}
        </Column>
      )}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

// All vertical spacing is inside the cells, because the list derives its length from theirs.
const styles = StyleSheet.create({
  list: { ...CONTENT_STYLE, paddingVertical: 0, gap: 0 },
  cell: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});
