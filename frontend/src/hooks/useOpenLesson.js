import { useNavigation } from '@react-navigation/native';
import { useGatedAction } from './useGatedAction.js';

/** Returns the gated action whose `run(lessonId)` opens a lesson. */
export function useOpenLesson() {
  const navigation = useNavigation();
  return useGatedAction('study', (lessonId) => navigation.navigate('Lesson', { lessonId }));
}
