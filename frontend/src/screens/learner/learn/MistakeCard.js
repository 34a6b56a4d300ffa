import { convertToPreview } from '@ascentile/rules/markup';
import { CHOICE_LETTERS } from '@ascentile/rules/questionTypes';
import { useNavigation } from '@react-navigation/native';
import { TimeSpent } from '../../../components/content/TimeSpent.js';
import { TopicTag } from '../../../components/content/TopicTag.js';
import { Card, Column, Icon, Row, Tag, Text, Touchable } from '../../../components/ui/index.js';
import { joinDetails } from '../../../utils/format.js';

function describeAnswer({ chosenIndex, isWrong, question }) {
  if (chosenIndex === null)
    return { icon: 'ellipse-outline', color: 'muted', text: 'Not answered' };
  const choice = `You chose ${CHOICE_LETTERS[chosenIndex]}`;
  if (!isWrong)
    return { icon: 'checkmark-circle', color: 'right', text: joinDetails(choice, 'right') };
  const key = question && `the answer is ${CHOICE_LETTERS[question.correctIndex]}`;
  return { icon: 'close-circle', color: 'wrong', text: joinDetails(choice, key) };
}

/** One entry of the mistake log. It opens the question with its explanation. */
export function MistakeCard({ mistake, topic }) {
  const navigation = useNavigation();
  const { questionId, question, chosenIndex, secondsSpent, flagged } = mistake;
  const answer = describeAnswer(mistake);
  return (
    <Touchable
      onPress={() => navigation.navigate('Question', { questionId, chosenIndex, secondsSpent })}
    >
      <Card>
        <Row>
          <TopicTag topic={topic} />
          {flagged && <Tag tone="notice" icon="flag" label="Flagged" />}
          <Column fill />
          {secondsSpent !== null && <TimeSpent seconds={secondsSpent} />}
        </Row>
        <Text numberOfLines={2} color={question ? 'text' : 'muted'}>
          {question ? convertToPreview(question.stem) : 'This question is not on this phone yet.'}
        </Text>
        <Row>
          <Icon name={answer.icon} size={16} color={answer.color} />
          <Column fill>
            <Text variant="small" color="muted">
              {answer.text}
            </Text>
          </Column>
          <Icon name="chevron-forward" color="muted" />
        </Row>
      </Card>
    </Touchable>
  );
}
