import { MAX_PAUSE_MS } from '@ascentile/rules/examClock';
import { getSection } from '@ascentile/rules/examFormat';
import { SECOND_MS } from '@ascentile/rules/time';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Notice,
  ProgressBar,
  Row,
  SectionTitle,
  Text,
} from '../../../../components/ui/index.js';
import { useAccount } from '../../../../hooks/useAccount.js';
import { useAction } from '../../../../hooks/useAction.js';
import { useSecondsLeft } from '../../../../hooks/useSecondsLeft.js';
import { formatSeconds } from '../../../../utils/format.js';
import { ActionButton } from '../../../common/ActionButton.js';
import { StackScreen } from '../../../common/StackScreen.js';
import { SectionList } from '../SectionList.js';
import { QuitSheet } from './LeaveSheets.js';

const MAX_PAUSE_SECONDS = MAX_PAUSE_MS / SECOND_MS;

function PauseCountdown({ sectionName, endsAt }) {
  const secondsLeft = Math.min(MAX_PAUSE_SECONDS, useSecondsLeft(endsAt));
  return (
    <Card hero>
      <Text variant="small" color="heroMuted">
        The {sectionName} clock has stopped
      </Text>
      <Row accessible role="timer" align="baseline" wrap>
        <Text variant="score" color="onHero" style={styles.digits}>
          {formatSeconds(secondsLeft)}
        </Text>
        <Text color="heroMuted">left to resume</Text>
      </Row>
      <ProgressBar
        label="Pause time left"
        share={secondsLeft / MAX_PAUSE_SECONDS}
        color="accent"
        trackColor="heroTrack"
      />
    </Card>
  );
}

export function PausedView({ test, endsAt }) {
  const resume = useAction(useAccount().exams.liveTest.resumeTest);
  const [isQuitting, setIsQuitting] = useState(false);
  const footer = (
    <>
      <ActionButton label="Resume" icon="play" action={resume} />
      <Button label="End the test" variant="quietDanger" onPress={() => setIsQuitting(true)} />
    </>
  );
  return (
    <StackScreen title="Paused" closable footer={footer}>
      <PauseCountdown sectionName={getSection(test.sectionId).name} endsAt={endsAt} />
      <Notice
        title="This is your only pause"
        message="If it runs out, or you leave the app after resuming, the test ends without a score."
      />
      <SectionTitle title="Where you are" />
      <SectionList currentId={test.sectionId} />
      {isQuitting && <QuitSheet onClose={() => setIsQuitting(false)} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
