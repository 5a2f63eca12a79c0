import { refusalText } from '@paddlehatch/rules';
import axios from 'axios';

/** Its message is fit to show. After a refusal nothing has changed; otherwise we cannot know. */
class ApiError extends Error {
  constructor(response, t) {
    const code = response ? (response.data?.code ?? 'server_fault') : 'no_connection';
    super(response?.data?.code ? response.data.message : refusalText(t, { code }));
    this.code = code;
    this.values = response?.data?.values;
    this.isRefusal = Boolean(response?.data?.code) && response.status < 500;
    // Sending the same again later would get the same answer.
    this.isFinal = this.isRefusal && code !== 'signed_out' && code !== 'too_many_requests';
  }
}

/** The one axios instance. Its calls resolve with the body of the reply. */
export function createHttp({ serverUrl, device, tokens, clock, i18n, timeouts, onTokenRefused }) {
  const http = axios.create({ baseURL: `${serverUrl}/api`, timeout: timeouts.requestMs });

  http.interceptors.request.use(async (request) => {
    const token = await tokens.read();
    if (token) request.headers.Authorization = `Bearer ${token}`;
    request.headers['Accept-Language'] = i18n.language;
    return { ...request, sentAt: device.system.now(), sentToken: token };
  });

  function readServerTime({ headers, config }) {
    if (headers['server-time']) clock.correct(Date.parse(headers['server-time']), config.sentAt);
  }

  http.interceptors.response.use(
    (response) => {
      readServerTime(response);
      return response.data;
    },
    async ({ response }) => {
      if (response) readServerTime(response);
      const failure = new ApiError(response, i18n.t);
      const refusedToken = failure.code === 'signed_out' && response.config.sentToken;
      if (refusedToken && refusedToken === (await tokens.read())) onTokenRefused();
      throw failure;
    },
  );

  return http;
}
