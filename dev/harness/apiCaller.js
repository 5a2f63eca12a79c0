import supertest from 'supertest';

/** What a call throws when the server does not answer with success. */
class FailedCall extends Error {
  constructor({ status, body }) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.values = body.values;
  }
}

/**
 * Calls the API with this token. `get`, `post`, `put` and `delete` return the reply's body, and
 * throw on a refusal. `send` returns the whole response, whatever its status.
 */
export function createCaller(serverUrl, token, headers = {}) {
  function send(method, path, body) {
    const request = supertest(serverUrl)[method](`/api${path}`).set(headers).send(body);
    return token ? request.auth(token, { type: 'bearer' }) : request;
  }

  async function call(method, path, body) {
    const response = await send(method, path, body);
    if (!response.ok) throw new FailedCall(response);
    return response.body;
  }

  return {
    token,
    send,
    get: (path) => call('get', path),
    post: (path, body) => call('post', path, body),
    put: (path, body) => call('put', path, body),
    delete: (path, body) => call('delete', path, body),
    withHeaders: (more) => createCaller(serverUrl, token, { ...headers, ...more }),
  };
}

/** Returns the code with which the call was refused. Throws if it was not refused. */
export async function refusalOf(call) {
  try {
    await call;
  } catch (error) {
    if (error instanceof FailedCall && error.status < 500) return error.code;
    throw error;
  }
  throw new Error('The call was not refused.');
}

/** Waits for calls that race, and sorts them into the bodies `accepted` and the codes `refused`. */
export async function race(calls) {
  const outcomes = await Promise.allSettled(calls);
  return {
    accepted: outcomes.filter(({ status }) => status === 'fulfilled').map(({ value }) => value),
    refused: outcomes
      .filter(({ status }) => status === 'rejected')
      .map(({ reason }) => reason.code),
  };
}
