export const createStudyApi = (client) => ({
  sync: (request) => client.post('/sync', request),
  getSeenQuestions: (ids) => client.post('/me/questions/lookup', { ids }),
});
