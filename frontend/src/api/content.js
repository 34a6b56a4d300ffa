export const createContentApi = (client) => ({
  getCatalog: () => client.get('/topics'),
  getTopicContent: (topicId) => client.get(`/topics/${encodeURIComponent(topicId)}/content`),
  getDiagnostic: () => client.get('/diagnostic'),
});
