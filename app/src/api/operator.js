export const operatorCalls = (http) => ({
  today: () => http.get('/today'),
  alerts: (params) => http.get('/alerts', { params }),
  acknowledgeAlert: (id) => http.post(`/alerts/${id}/acknowledge`),
  dismissAlert: (id) => http.post(`/alerts/${id}/dismiss`),
  reports: (params) => http.get('/reports', { params }),
  resolveReport: (id) => http.post(`/reports/${id}/resolve`),

  rentals: (params) => http.get('/rentals', { params }),
  rental: (id) => http.get(`/rentals/${id}`),
  closeRental: (id) => http.post(`/rentals/${id}/close`),
  refund: (id, refund) => http.post(`/rentals/${id}/refunds`, refund),
  retryRefund: (id) => http.post(`/refunds/${id}/retry`),
  decideRefund: (id, approved) => http.post(`/refunds/${id}/decision`, { approved }),

  beaches: (params) => http.get('/beaches', { params }),
  beach: (id) => http.get(`/beaches/${id}`),
  addBeach: (beach) => http.post('/beaches', beach),
  editBeach: (id, beach) => http.put(`/beaches/${id}`, beach),
  setFlag: (id, conditions) => http.put(`/beaches/${id}/flag`, conditions),

  lockers: (params) => http.get('/fleet', { params }),
  locker: (id) => http.get(`/lockers/${id}`),
  addLocker: (locker) => http.post('/lockers', locker),
  editLocker: (id, locker) => http.put(`/lockers/${id}`, locker),
  setService: (id, outOfService) => http.put(`/lockers/${id}/service`, { outOfService }),
  openLocker: (id) => http.post(`/lockers/${id}/open`),
  replaceRelayUrl: (id) => http.post(`/lockers/${id}/relay-url`),
});
