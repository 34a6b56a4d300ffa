import { useQuery } from '@tanstack/react-query';
import { readCatalog, readQuestions } from '../offline/content.js';
import { LOCAL_QUERY_KEY } from '../stores/queryCache.js';
import { useAccount } from './useAccount.js';

async function readQuestion(sql, questionId) {
  const question = (await readQuestions(sql, [questionId])).get(questionId);
  const { topics } = await readCatalog(sql);
  return { question, topic: topics.find(({ id }) => id === question.topicId) };
}

/** Queries `{ question, topic }` for a question that the learner has seen, on any phone. */
export function useQuestion(questionId) {
  const { course, database } = useAccount();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'question', questionId],
    async queryFn() {
      await course.ensureSeenQuestions([questionId]);
      return database.read((sql) => readQuestion(sql, questionId));
    },
  });
}
