import { useNavigation } from '@react-navigation/native';
import { LessonStep } from '../../../../components/content/LessonStep.js';
import { EmptyState, ErrorState, LoadingState } from '../../../../components/ui/index.js';
import { useLesson } from '../../../../hooks/useLesson.js';
import { useLessonPlayer } from '../../../../hooks/useLessonPlayer.js';
import { StackScreen } from '../../../common/StackScreen.js';
import { CheckStep } from './CheckStep.js';
import { LessonComplete } from './LessonComplete.js';
import { MediaStep } from './MediaStep.js';
import { StepFrame } from './StepFrame.js';

function LessonPlayer({ details, requestedIndex }) {
  const player = useLessonPlayer(details, requestedIndex);
  const { step, stepIndex } = player;
  if (player.isFinished) return <LessonComplete details={details} answers={player.answers} />;
  if (step.question) return <CheckStep key={stepIndex} details={details} player={player} />;
  return (
    <StepFrame key={stepIndex} details={details} player={player}>
      {step.mediaId ? <MediaStep step={step} /> : <LessonStep step={step} />}
    </StepFrame>
  );
}

function UnopenedLesson({ status, error, reload }) {
  const navigation = useNavigation();
  if (status === 'loading') return <LoadingState />;
  if (status === 'failed') return <ErrorState error={error} onRetry={reload} />;
  if (status === 'locked') {
    return (
      <EmptyState
        icon="lock-closed-outline"
        tone="notice"
        title="This lesson is locked"
        message="Your access has ended. Your place in the lesson and your downloads are kept."
        actionLabel="Unlock it"
        onAction={reload}
      />
    );
  }
  return (
    <EmptyState
      icon="archive-outline"
      title="This lesson has left the course"
      message="The current lessons are in Learn."
      actionLabel="Go back"
      onAction={navigation.goBack}
    />
  );
}

/** Plays the lesson with `lessonId` from the saved position, or from `stepIndex` if that is given. */
export function LessonScreen({ route }) {
  const { details, ...loading } = useLesson(route.params.lessonId);
  if (details) return <LessonPlayer details={details} requestedIndex={route.params.stepIndex} />;
  return (
    <StackScreen title="Lesson" closable plain>
      <UnopenedLesson {...loading} />
    </StackScreen>
  );
}
