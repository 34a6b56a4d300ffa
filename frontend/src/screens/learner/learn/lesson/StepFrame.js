import {
  Button,
  DoubleTapGuard,
  ErrorNotice,
  IconButton,
  ProgressBar,
  Row,
  Tag,
} from '../../../../components/ui/index.js';
import { createStyles } from '../../../../styles/theme.js';
import { RADIUS, SECTION_TONES, SIZE } from '../../../../styles/tokens.js';
import { StackScreen } from '../../../common/StackScreen.js';
import { AskTutorButton } from '../../messages/AskTutorButton.js';

/**
 * The screen around one step. `mainAction` holds Button props that replace those of Next.
 * `isGuarded` is set once Next has replaced Confirm.
 */
export function StepFrame({
  details: { lesson, topic },
  player,
  mainAction,
  isGuarded,
  children,
  ...screenProps
}) {
  const styles = useStyles();
  const { stepIndex, stepCount } = player;
  const footer = (
    <>
      <ErrorNotice error={player.error} />
      <Row>
        <IconButton
          icon="arrow-back"
          size={20}
          color="brand"
          label="Previous step"
          disabled={stepIndex === 1}
          onPress={player.goBack}
          style={styles.previous}
        />
        <AskTutorButton lessonId={lesson.id} stepIndex={stepIndex} fill />
        <Button
          label={stepIndex === stepCount ? 'Finish' : 'Next'}
          fill
          onPress={player.goForward}
          {...mainAction}
        />
      </Row>
    </>
  );
  return (
    <StackScreen
      title={`Step ${stepIndex} of ${stepCount}`}
      closable
      plain
      subheader={<ProgressBar thin label="Lesson progress" share={stepIndex / stepCount} />}
      footer={isGuarded ? <DoubleTapGuard>{footer}</DoubleTapGuard> : footer}
      {...screenProps}
    >
      <Row>
        <Tag label={lesson.title} tone={SECTION_TONES[topic?.section]} icon="book-outline" />
      </Row>
      {children}
    </StackScreen>
  );
}

const useStyles = createStyles((colors) => ({
  previous: {
    width: SIZE.button,
    height: SIZE.button,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brandTint,
  },
}));
