export const createExamsApi = (client) => ({
  listTests: () => client.get('/tests'),
  startTest: () => client.post('/tests'),
  getTest: (testId) => client.get(`/tests/${testId}`),
  saveEssay: (testId, essay) => client.put(`/tests/${testId}/essay`, essay),
  beginSection: (testId, sectionId) => client.post(`/tests/${testId}/begin`, { sectionId }),
  sendAnswer: (testId, answer) => client.post(`/tests/${testId}/answers`, answer),
  pauseTest: (testId, leave) => client.post(`/tests/${testId}/pause`, leave),
  resumeTest: (testId) => client.post(`/tests/${testId}/resume`),
  quitTest: (testId) => client.post(`/tests/${testId}/quit`),
  getReview: (testId) => client.get(`/tests/${testId}/review`),
});
