import supertest from 'supertest';

/** Calls the API with this token. Each method gives supertest's request. */
export function callerAt(serverUrl, token) {
  const call = (method) => (path, body) => {
    const request = supertest(serverUrl)[method](`/api${path}`).send(body);
    return token ? request.auth(token, { type: 'bearer' }) : request;
  };
  return { token, get: call('get'), post: call('post'), put: call('put'), delete: call('delete') };
}

/** The body of a call that has to succeed. */
export async function bodyOf(request) {
  const { ok, status, body } = await request;
  if (!ok) throw new Error(`${request.method} ${request.url}: ${status} ${JSON.stringify(body)}`);
  return body;
}

/** The code of a call's refusal. */
export async function refusalOf(request) {
  const { clientError, status, body } = await request;
  return clientError ? body.code : `no refusal, but status ${status}`;
}
