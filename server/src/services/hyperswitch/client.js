import axios from 'axios';

const REFUSAL_STATUSES = [200, 400, 404, 422, 501];
// Another call holds the payment's lock, so this one tells us nothing.
const BUSY = 'HE_00';

/** After a refusal nothing has changed at the gateway. After any other failure we cannot know. */
class GatewayError extends Error {
  constructor({ code, isRefusal = false }) {
    super(`The gateway call failed with ${code}`);
    this.code = code;
    this.isRefusal = isRefusal;
  }
}

function errorFrom({ status, data }) {
  const code = data?.error?.code;
  if (!code) return new GatewayError({ code: `HTTP_${status}` });
  return new GatewayError({ code, isRefusal: code !== BUSY && REFUSAL_STATUSES.includes(status) });
}

/** Its calls resolve with the reply's body. Its errors hold nothing of the request. */
export function createHyperswitchClient({ url, apiKey, timeout = 30_000 }) {
  const client = axios.create({
    baseURL: url,
    headers: { 'api-key': apiKey },
    timeout,
    maxRedirects: 0,
  });
  client.interceptors.response.use(
    (response) => {
      if (response.data?.error) throw errorFrom(response);
      return response.data;
    },
    ({ response, code }) => {
      throw response ? errorFrom(response) : new GatewayError({ code });
    },
  );
  return client;
}
