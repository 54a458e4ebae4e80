let phonesUsed = 0;

/** A number that no other test has used. */
export const newPhone = () => `+1202${5550100 + phonesUsed++}`;

/** Calls the server at `url`. `codeFor(phone)` gives the last code sent to a number. */
export function clientOf(url, codeFor) {
  /** Resolves to `{ status, headers, body }`. */
  async function request(method, path, { body, token, headers } = {}) {
    const response = await fetch(url + path, {
      method,
      body: body === undefined || typeof body === 'string' ? body : JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  }

  function withToken(token) {
    const post = (path, body) => request('POST', path, { token, body });
    return {
      get: (path) => request('GET', path, { token }),
      post,
      delete: (path) => request('DELETE', path, { token }),
      /** Resolves to the body of the answer. */
      sync: async (records = [], { epoch = null, cursor = 0 } = {}) =>
        (await post('/sync', { epoch, cursor, records })).body,
    };
  }

  /** Resolves to the account, with `get`, `post`, `delete` and `sync` that send its token. */
  async function signIn(phone = newPhone(), formerUserId = undefined) {
    await request('POST', '/auth/code', { body: { phone } });
    const { status, body } = await request('POST', '/auth/verify', {
      body: { phone, code: await codeFor(phone), formerUserId },
    });
    if (status !== 200) throw new Error(`Cannot sign in: ${body.message}`);
    return { ...body, ...withToken(body.token) };
  }

  return { url, request, withToken, signIn, ...withToken(undefined) };
}
