import { DIAGNOSTIC_LENGTH } from '@ascentile/rules/diagnostic';
import { SufficiencyGuide } from '../../../components/content/SufficiencyGuide.js';
import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import { Header } from '../../../components/navigation/Header.js';
import { Screen } from '../../../components/navigation/Screen.js';
import {
  Button,
  Card,
  ErrorNotice,
  ProgressBar,
  Row,
  SectionTitle,
  Text,
} from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useDiagnostic } from '../../../hooks/useDiagnostic.js';
import { useGatedAction } from '../../../hooks/useGatedAction.js';
import { useLeaveDiagnostic } from '../../../hooks/useLeaveDiagnostic.js';

export function DiagnosticScreen({ navigation }) {
  const { practice } = useAccount();
  const answeredCount = useDiagnostic().data?.answers.length ?? 0;
  const leave = useLeaveDiagnostic();
  const start = useGatedAction('study', async () => {
    const run = await practice.startDiagnostic();
    navigation.navigate(run.current ? 'Practice' : 'DiagnosticResult', { runId: run.id });
  });

  const footer = (
    <>
      <ErrorNotice error={start.error ?? leave.error} />
      <Row gap="md">
        <Button label="Do it later" variant="outline" fill onPress={leave.run} />
        <Button
          label={answeredCount > 0 ? 'Resume' : 'Start'}
          fill
          onPress={start.run}
          busy={start.isBusy}
        />
      </Row>
    </>
  );
  return (
    <Screen header={<Header title="Diagnostic" />} footer={footer}>
      <Card hero>
        <Text variant="title" color="onHero">
          Find your starting point
        </Text>
        <Text color="heroMuted">
          {DIAGNOSTIC_LENGTH} questions, about 40 minutes. Stop whenever you like: your place is
          kept.
        </Text>
        {answeredCount > 0 && (
          <>
            <ProgressBar
              label="Diagnostic"
              share={answeredCount / DIAGNOSTIC_LENGTH}
              color="accent"
              trackColor="heroTrack"
            />
            <Text variant="small" color="heroMuted">
              {answeredCount} of {DIAGNOSTIC_LENGTH} answered
            </Text>
          </>
        )}
      </Card>
      <ListCard>
        <ListRow
          icon="calculator-outline"
          title="10 Quant questions"
          subtitle="Problem Solving and Data Sufficiency"
        />
        <ListRow
          icon="bulb-outline"
          tone="verbal"
          title="10 Verbal questions"
          subtitle="Sentences, arguments and reading"
        />
      </ListCard>
      <SectionTitle title="How Data Sufficiency works" />
      <Card>
        <SufficiencyGuide />
      </Card>
    </Screen>
  );
}
