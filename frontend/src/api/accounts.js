export const createAccountsApi = (client) => ({
  requestCode: (email) => client.post('/auth/code', { email }),
  verifyCode: (credentials) => client.post('/auth/verify', credentials),
  signOut: () => client.post('/auth/sign-out'),
  getMe: () => client.get('/me'),
  updateMe: (changes) => client.patch('/me', changes),
  updateGoal: (goal) => client.put('/me/goal', goal),
  refreshSubscription: () => client.post('/subscription/refresh'),
  exportMe: () => client.get('/me/export'),
  deleteMe: () => client.delete('/me'),
});
