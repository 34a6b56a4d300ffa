import { Explanation } from '../../../components/content/Explanation.js';
import { QuestionView } from '../../../components/content/QuestionView.js';
import { TimeSpent } from '../../../components/content/TimeSpent.js';
import { TopicTag } from '../../../components/content/TopicTag.js';
import { QueryView, Row } from '../../../components/ui/index.js';
import { useQuestion } from '../../../hooks/useQuestion.js';
import { StackScreen } from '../../common/StackScreen.js';
import { FlagButton } from './FlagButton.js';
import { ReportQuestionButton } from '../learn/ReportQuestionButton.js';
import { AskTutorButton } from '../messages/AskTutorButton.js';

/** Reopens a question with its explanation. `chosenIndex` and `secondsSpent` are optional. */
export function QuestionScreen({ route }) {
  const { questionId, chosenIndex, secondsSpent } = route.params;
  const query = useQuestion(questionId);
  return (
    <StackScreen
      title="Question"
      plain
      footer={<AskTutorButton questionId={questionId} />}
      headerRight={query.data && <FlagButton question={query.data.question} />}
    >
      <QueryView query={query}>
        {({ question, topic }) => (
          <>
            <Row justify="space-between">
              <TopicTag topic={topic} />
              {Number.isInteger(secondsSpent) && <TimeSpent seconds={secondsSpent} />}
            </Row>
            <QuestionView
              question={question}
              chosenIndex={chosenIndex}
              isMarked
              isPassageOpen={false}
            />
            <Explanation question={question} chosenIndex={chosenIndex} />
            <ReportQuestionButton questionId={questionId} />
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}
