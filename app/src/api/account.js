export const accountCalls = (http) => ({
  askForCode: (email) => http.post('/sign-in-codes', { email }),
  redeemCode: (email, code) => http.post('/tokens', { email, code }),
  renewToken: () => http.post('/tokens/renewal'),
  revokeToken: () => http.delete('/tokens/current'),
  profile: () => http.get('/me'),
  register: (details) => http.put('/me/registration', details),
  edit: (details) => http.put('/me', details),
  deleteData: () => http.delete('/me'),
  terms: () => http.get('/terms'),
  acceptTerms: (termsVersion) => http.put('/me/terms', { termsVersion }),
  payments: (params) => http.get('/me/payments', { params }),
});
