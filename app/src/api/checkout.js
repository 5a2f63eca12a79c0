export const checkoutCalls = (http) => ({
  map: () => http.get('/lockers'),
  slots: (lockerId, hours) => http.get(`/lockers/${lockerId}/slots`, { params: { hours } }),
  book: (order) => http.post('/bookings', order),
  addedTimeOffer: (bookingId) => http.get(`/bookings/${bookingId}/extensions`),
  addTime: (bookingId, order) => http.post(`/bookings/${bookingId}/extensions`, order),
  payment: (id) => http.get(`/payments/${id}`),
  abandon: (id) => http.post(`/payments/${id}/abandon`),
});
