import { convertToPreview } from '@ascentile/rules/markup';
import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import { IconCircle, SectionTitle } from '../../../components/ui/index.js';
import { formatSeconds, joinDetails } from '../../../utils/format.js';

/** The answers of a run, each of which reopens its question. */
export function AnswerList({ run, questions, topics }) {
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle title="Your answers" />
      <ListCard>
        {run.answers.map(
          ({ id, questionId, topicId, correct, chosenIndex, secondsSpent }, index) => {
            const question = questions[questionId];
            return (
              <ListRow
                key={id}
                leading={
                  <IconCircle
                    icon={correct ? 'checkmark' : 'close'}
                    tone={correct ? 'right' : 'wrong'}
                    size={36}
                  />
                }
                title={`${index + 1}. ${question ? convertToPreview(question.stem) : topics[topicId]?.name}`}
                titleLines={2}
                subtitle={joinDetails(
                  correct ? 'Right' : 'Wrong',
                  formatSeconds(secondsSpent),
                  question?.flagged && 'flagged',
                )}
                onPress={() =>
                  navigation.navigate('Question', { questionId, chosenIndex, secondsSpent })
                }
              />
            );
          },
        )}
      </ListCard>
    </>
  );
}
