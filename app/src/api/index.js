import { accountCalls } from './account';
import { bookingCalls } from './bookings';
import { checkoutCalls } from './checkout';
import { createHttp } from './http';
import { operatorCalls } from './operator';

export function createApi(connection) {
  const http = createHttp(connection);

  let readsMayStart = null;
  http.interceptors.request.use(async (request) => {
    if (request.method === 'get') await readsMayStart;
    return request;
  });

  return {
    holdReadsUntil(promise) {
      readsMayStart = promise;
    },
    account: accountCalls(http),
    bookings: bookingCalls(http),
    checkout: checkoutCalls(http),
    operator: operatorCalls(http),
  };
}
