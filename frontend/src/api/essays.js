export const createEssaysApi = (client) => ({
  listPrompts: () => client.get('/essay-prompts'),
  listChangedEssays: (cursor) => client.get('/essays', { params: { cursor } }),
  submitEssay: (submission) => client.post('/essays', submission),
  markRead: (essayId) => client.post(`/essays/${essayId}/read`),
  getEssay: (essayId) => client.get(`/essays/${essayId}`),
  listQueue: (view, position) => client.get('/tutor/essays', { params: { view, ...position } }),
  claimEssay: (essayId) => client.post(`/essays/${essayId}/claim`),
  releaseEssay: (essayId) => client.post(`/essays/${essayId}/release`),
  returnEssay: (essayId, grade) => client.post(`/essays/${essayId}/return`, grade),
});
