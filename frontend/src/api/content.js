import { SKILLS_TOPIC_ID } from '@ascentile/rules/curriculum';

const getTopicPath = (topicId) =>
  topicId === SKILLS_TOPIC_ID ? '/skills' : `/topics/${encodeURIComponent(topicId)}`;

export const createContentApi = (client) => ({
  getCatalog: () => client.get('/topics'),
  getTopicContent: (topicId) => client.get(`${getTopicPath(topicId)}/content`),
  getDiagnostic: () => client.get('/diagnostic'),
  createMediaLinks: (ids) => client.post('/media/links', { ids }),
  reportQuestion: ({ questionId, reason, note }) =>
    client.put(`/questions/${encodeURIComponent(questionId)}/report`, { reason, note }),
});
