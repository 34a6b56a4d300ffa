export const createMessagingApi = (client) => ({
  checkHealth: () => client.get('/health'),
  listChangedThreads: (cursor) => client.get('/threads', { params: { cursor } }),
  listInbox: (view, position) => client.get('/tutor/threads', { params: { view, ...position } }),
  getThread: (threadId, after) => client.get(`/threads/${threadId}`, { params: { after } }),
  getSubject: (threadId) => client.get(`/threads/${threadId}/subject`),
  markRead: (threadId, readCount) => client.post(`/threads/${threadId}/read`, { readCount }),
  closeThread: (threadId) => client.post(`/threads/${threadId}/close`),
});
