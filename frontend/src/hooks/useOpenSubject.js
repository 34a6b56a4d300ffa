import { useNavigation } from '@react-navigation/native';
import { readQuestions } from '../offline/content.js';
import { useAccount } from './useAccount.js';
import { useAction } from './useAction.js';
import { useGatedAction } from './useGatedAction.js';

/** Returns the action that opens the lesson step or question that a thread is about. */
export function useOpenSubject(thread) {
  const { id: threadId, title, lessonId, stepIndex, questionId, lastMessageAt } = thread;
  const navigation = useNavigation();
  const { database, role } = useAccount();

  const openLesson = useGatedAction('study', () =>
    navigation.navigate('Lesson', { lessonId, stepIndex }),
  );

  // A tutor's phone holds no course, and a learner's holds no questions from tests.
  const openReadOnly = useAction(async () => {
    const storedQuestions = await database.read((sql) => readQuestions(sql, [questionId]));
    if (storedQuestions.has(questionId)) navigation.navigate('Question', { questionId });
    else navigation.navigate('ThreadSubject', { threadId, title, stepIndex });
  });

  // A thread with no messages was opened from its subject, which is the screen beneath it.
  if (!lastMessageAt) return { run: navigation.goBack };
  return role === 'learner' && lessonId ? openLesson : openReadOnly;
}
