import { MINUTE_MS } from '@ascentile/rules/time';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EssayGrade } from '../../../components/content/EssayGrade.js';
import { EssayText } from '../../../components/content/EssayText.js';
import { RubricButton } from '../../../components/content/RubricButton.js';
import { SegmentedControl } from '../../../components/forms/SegmentedControl.js';
import { RowCard } from '../../../components/lists/RowCard.js';
import { CONTENT_STYLE } from '../../../components/navigation/Screen.js';
import { ContentScrollView } from '../../../components/ui/ContentScrollView.js';
import { ErrorNotice, QueryView } from '../../../components/ui/index.js';
import { useGrading } from '../../../hooks/useGrading.js';
import { useNow } from '../../../hooks/useNow.js';
import { SPACE } from '../../../styles/tokens.js';
import { StackScreen } from '../../common/StackScreen.js';
import { GradeForm } from './GradeForm.js';
import { GradingActions } from './GradingActions.js';
import { describeEssay } from './gradingText.js';

const PANES = [
  { value: 'essay', label: 'Essay', icon: 'document-text-outline' },
  { value: 'grade', label: 'Grade', icon: 'create-outline' },
];

function EssayPane({ essay }) {
  const now = useNow(MINUTE_MS);
  return (
    <>
      <RowCard {...describeEssay(essay, now)} />
      {essay.status === 'returned' && <EssayGrade essay={essay} now={now} />}
      <EssayText essay={essay} title="The essay" />
    </>
  );
}

function Grader({ essay, grading }) {
  const [selectedPane, setSelectedPane] = useState('essay');
  // Text that was typed under a claim stays in view after that claim has expired.
  const hasForm =
    essay.status === 'grading' || (essay.status === 'submitted' && grading.hasTypedText);
  const pane = hasForm ? selectedPane : 'essay';
  return (
    <StackScreen
      title="Essay"
      scroll={false}
      headerRight={<RubricButton graderNotes={essay.graderNotes} />}
      subheader={
        hasForm && (
          <View style={styles.panes}>
            <SegmentedControl
              label="Show"
              options={PANES}
              value={pane}
              onChange={setSelectedPane}
            />
          </View>
        )
      }
      footer={
        <>
          <ErrorNotice error={grading.error} />
          <GradingActions
            essay={essay}
            grading={grading}
            pane={pane}
            onChangePane={setSelectedPane}
          />
        </>
      }
    >
      <ContentScrollView key={pane} contentContainerStyle={CONTENT_STYLE}>
        {pane === 'grade' ? <GradeForm form={grading.form} /> : <EssayPane essay={essay} />}
      </ContentScrollView>
    </StackScreen>
  );
}

/** Lets a tutor read, claim and grade the essay with `essayId`. */
export function GradeEssayScreen({ route }) {
  const grading = useGrading(route.params.essayId);
  if (grading.query.data) return <Grader essay={grading.query.data.essay} grading={grading} />;
  return (
    <StackScreen title="Essay">
      <QueryView query={grading.query} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  panes: { ...CONTENT_STYLE, flexGrow: 0, paddingTop: SPACE.sm, paddingBottom: SPACE.sm },
});
