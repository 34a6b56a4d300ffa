import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import { ErrorNotice, SectionTitle } from '../../../components/ui/index.js';
import { Spinner } from '../../../components/ui/Spinner.js';
import { useStartTopicSet } from '../../../hooks/useStartTopicSet.js';
import { openTab } from '../../common/tabs.js';
import { describeStep } from './stepText.js';

export function NextSteps({ steps }) {
  const navigation = useNavigation();
  const startSet = useStartTopicSet();
  const handlers = {
    diagnostic: () => navigation.navigate('Diagnostic'),
    practice: ({ topic }) => startSet.run(topic.id),
    test: () => openTab(navigation, 'Exam'),
    mistakes: () => navigation.navigate('Mistakes'),
    lesson: ({ lesson }) => navigation.navigate('Lesson', { lessonId: lesson.id }),
    tutor: () => openTab(navigation, 'Tutors'),
    plan: () => openTab(navigation, 'Today'),
  };

  return (
    <>
      <SectionTitle title="Next steps" />
      <ErrorNotice error={startSet.error} />
      <ListCard>
        {steps.map((step) => (
          <ListRow
            key={step.kind}
            {...describeStep(step)}
            trailing={step.kind === 'practice' && startSet.isBusy ? <Spinner /> : undefined}
            onPress={() => handlers[step.kind](step)}
          />
        ))}
      </ListCard>
    </>
  );
}
