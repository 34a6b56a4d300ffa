import { useNavigation } from '@react-navigation/native';
import { EmptyState, QueryView } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useConversation } from '../../../hooks/useConversation.js';
import { ConnectionBanner } from '../ConnectionBanner.js';
import { StackScreen } from '../StackScreen.js';
import { Composer } from './Composer.js';
import { MessageList } from './MessageList.js';
import { ResolveButton } from './ResolveButton.js';
import { SubjectChip } from './SubjectChip.js';
import { getLearnerName } from './threadText.js';

function getTitle(thread, role) {
  if (!thread) return 'Conversation';
  return role === 'tutor' ? getLearnerName(thread) : (thread.tutorName ?? 'Ask a tutor');
}

function getInvitation({ lessonId, questionId }) {
  if (lessonId) return 'Your tutor will see this step beside your message.';
  if (questionId) return 'Your tutor will see this question and the answer you chose.';
  return 'Ask about a topic, your timing or your study plan.';
}

function EmptyThread({ thread, query }) {
  const navigation = useNavigation();
  if (!thread || thread.isUnavailable) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title="This conversation has moved on"
        message="Another tutor has taken it, or it was deleted."
        actionLabel="Go back"
        onAction={navigation.goBack}
      />
    );
  }
  // The server holds messages that have yet to reach this phone.
  if (thread.messageCount > 0) return <QueryView query={{ ...query, data: undefined }} />;
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title="Where are you stuck?"
      message={getInvitation(thread)}
    />
  );
}

function Conversation({ threadId, preparedThread }) {
  const { role } = useAccount();
  const { query, loadMore } = useConversation(threadId, preparedThread);
  const { thread, messages = [] } = query.data ?? {};
  return (
    <StackScreen
      title={getTitle(thread, role)}
      scroll={messages.length === 0}
      headerRight={thread && <ResolveButton thread={thread} />}
      subheader={
        <>
          <ConnectionBanner />
          {thread && <SubjectChip thread={thread} />}
        </>
      }
      footer={thread && <Composer thread={thread} autoFocus={!thread.lastMessageAt} />}
    >
      <QueryView query={query}>
        {() =>
          messages.length === 0 ? (
            <EmptyThread thread={thread} query={query} />
          ) : (
            <MessageList
              thread={thread}
              messages={messages}
              onEndReached={() => loadMore(messages.length)}
            />
          )
        }
      </QueryView>
    </StackScreen>
  );
}

/** Shows the thread with `threadId`. Tapping a notice can change that while the screen is open. */
export const ThreadScreen = ({ route }) => (
  <Conversation key={route.params.threadId} {...route.params} />
);
