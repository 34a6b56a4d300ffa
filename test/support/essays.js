export const PROMPT_ID = 'city-bus-fares';

export const GRADE = {
  score: 4.5,
  feedback: 'You found the main flaw and explained it clearly.',
  tips: ['Say what evidence would settle the question.'],
};

export const createEssayBody = (wordCount) => Array(wordCount).fill('evidence').join(' ');

/** Sends a valid essay unless `fields` say otherwise, and returns the response. */
export const postEssay = (learner, fields) =>
  learner.post('/essays', { promptId: PROMPT_ID, body: createEssayBody(60), ...fields });

export const submitEssay = async (learner, fields) => (await postEssay(learner, fields)).body.essay;

export async function gradeEssay(tutor, essayId) {
  await tutor.post(`/essays/${essayId}/claim`);
  return (await tutor.post(`/essays/${essayId}/return`, GRADE)).body.essay;
}
