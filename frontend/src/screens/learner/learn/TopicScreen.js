import { MAX_TEST_OUT_LENGTH, TOPIC_SET_LENGTH } from '@ascentile/rules/curriculum';
import { isKnown } from '@ascentile/rules/mastery';
import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import {
  Button,
  EmptyState,
  ErrorNotice,
  Notice,
  QueryView,
  SectionTitle,
} from '../../../components/ui/index.js';
import { useIsOnline } from '../../../hooks/useAccount.js';
import { useCurriculum } from '../../../hooks/useCurriculum.js';
import { useOpenLesson } from '../../../hooks/useOpenLesson.js';
import { useStartSet } from '../../../hooks/useStartSet.js';
import { useStartTopicSet } from '../../../hooks/useStartTopicSet.js';
import { startTestOut } from '../../../stores/extraSets.js';
import { SECTION_TONES } from '../../../styles/tokens.js';
import { getTopicLook } from '../../../utils/topics.js';
import { ConnectionBanner } from '../../common/ConnectionBanner.js';
import { StackScreen } from '../../common/StackScreen.js';
import { DownloadCard } from './DownloadCard.js';
import { LessonList } from './LessonList.js';
import { TopicHero } from './TopicHero.js';

/** Opens the lesson in hand, else the next one, else a practice set. */
function MainAction({ lessons, onPractise, busy }) {
  const openLesson = useOpenLesson();
  const unfinished = lessons.filter(({ progress }) => !progress?.completed);
  const lesson = unfinished.find(({ progress }) => progress) ?? unfinished[0];
  if (!lesson)
    return <Button label="Practise this topic" icon="play" onPress={onPractise} busy={busy} />;
  return (
    <Button
      label={`${lesson.progress ? 'Continue' : 'Start'} lesson ${lessons.indexOf(lesson) + 1}`}
      icon="play"
      onPress={() => openLesson.run(lesson.id)}
      busy={busy}
    />
  );
}

function TopicPage({ topic }) {
  const isOnline = useIsOnline();
  const practise = useStartTopicSet();
  const testOut = useStartSet(startTestOut);
  const footer = (
    <>
      <ErrorNotice error={practise.error ?? testOut.error} />
      <MainAction
        lessons={topic.lessons}
        onPractise={() => practise.run(topic.id)}
        busy={practise.isBusy || testOut.isBusy}
      />
    </>
  );
  return (
    <StackScreen title={topic.name} subheader={<ConnectionBanner />} footer={footer}>
      <TopicHero topic={topic} />
      {!isOnline && !topic.isStored && (
        <Notice
          icon="cloud-offline-outline"
          title="This topic is not on your phone"
          message="Download it when you are back online, and it will open anywhere."
        />
      )}
      {topic.lessons.length > 0 && (
        <>
          <SectionTitle title="Lessons" />
          <LessonList lessons={topic.lessons} tone={SECTION_TONES[topic.section]} />
        </>
      )}
      <SectionTitle title="Practice" />
      <ListCard>
        <ListRow
          {...getTopicLook(topic)}
          title="Practice set"
          subtitle={`${TOPIC_SET_LENGTH} questions at your level`}
          onPress={() => practise.run(topic.id)}
        />
        {!isKnown(topic) && (
          <ListRow
            icon="flash-outline"
            tone="notice"
            title="Test out"
            subtitle={`Up to ${MAX_TEST_OUT_LENGTH} questions. Show that you know it, and your plan skips it.`}
            onPress={() => testOut.run(topic.id)}
          />
        )}
      </ListCard>
      <DownloadCard topic={topic} contents="Whole topic" />
    </StackScreen>
  );
}

export function TopicScreen({ route, navigation }) {
  const query = useCurriculum();
  const topic = query.data?.find(({ id }) => id === route.params.topicId);
  if (topic) return <TopicPage topic={topic} />;
  return (
    <StackScreen title="Topic">
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="archive-outline"
            title="This topic has left the course"
            message="Your answers to its questions are still in your records."
            actionLabel="Go back"
            onAction={navigation.goBack}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
