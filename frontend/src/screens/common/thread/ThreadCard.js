import { DAY_MS, toEpochMs } from '@ascentile/rules/time';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/ui/Avatar.js';
import {
  Card,
  Column,
  CountBadge,
  IconCircle,
  Row,
  Tag,
  Text,
  Touchable,
} from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { joinDetails } from '../../../utils/format.js';
import { formatRoughDuration } from '../../../utils/roughDuration.js';
import { describeSubject, formatTimeOrDay, getLearnerName, getSubjectIcon } from './threadText.js';

function getStatusTag({ unsentState, status, waitingSince }, role, now) {
  if (unsentState === 'failed') return { tone: 'wrong', icon: 'alert-circle', label: 'Not sent' };
  if (unsentState) return { tone: 'muted', icon: 'time-outline', label: 'Waiting to send' };
  if (status === 'closed') return { tone: 'muted', icon: 'checkmark-done', label: 'Resolved' };
  if (status === 'answered') return { tone: 'right', icon: 'checkmark', label: 'Answered' };
  if (role === 'learner') return { tone: 'notice', label: 'Waiting for a reply' };
  const waitMs = now - toEpochMs(waitingSince);
  const tone = waitMs > DAY_MS ? 'wrong' : 'notice';
  return { tone, label: `Waiting ${formatRoughDuration(waitMs)}` };
}

function describeThread(thread, role) {
  const isLastOwn = thread.unsentState || thread.lastSenderRole === role;
  const preview = isLastOwn ? `You: ${thread.preview}` : thread.preview;
  const subject = describeSubject(thread);
  return role === 'learner'
    ? { preview, personName: thread.tutorName, title: subject, subtitle: thread.tutorName }
    : { preview, personName: thread.learnerName, title: getLearnerName(thread), subtitle: subject };
}

/** `thread` is a summary from the phone or from the tutor's inbox. */
export function ThreadCard({ thread, now }) {
  const navigation = useNavigation();
  const { role } = useAccount();
  const { personName, title, subtitle, preview } = describeThread(thread, role);
  const tag = getStatusTag(thread, role, now);
  const time = formatTimeOrDay(thread.lastMessageAt, now);
  const unreadCount = thread.unreadCount ?? thread.receivedCount - thread.readCount;
  const isUnread = unreadCount > 0;
  return (
    <Touchable
      aria-label={joinDetails(
        title,
        subtitle,
        isUnread && `${unreadCount} unread`,
        preview,
        tag.label,
        time,
      )}
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
    >
      <Card style={styles.card}>
        {personName ? <Avatar name={personName} /> : <IconCircle icon={getSubjectIcon(thread)} />}
        <Column fill gap="xs">
          <Row align="flex-start">
            <Column fill>
              <Text weight={isUnread ? 'bold' : 'semibold'} numberOfLines={2}>
                {title}
              </Text>
              {Boolean(subtitle) && (
                <Text variant="caption" weight="semibold" color="brand" numberOfLines={1}>
                  {subtitle}
                </Text>
              )}
            </Column>
            {isUnread && <CountBadge count={unreadCount} />}
          </Row>
          <Text variant="small" color={isUnread ? 'text' : 'muted'} numberOfLines={2}>
            {preview}
          </Text>
          <Row justify="space-between" wrap>
            <Tag {...tag} />
            <Text variant="caption" color="muted">
              {time}
            </Text>
          </Row>
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row' } });
