import assert from 'node:assert/strict';

/** `request` gives the status, headers and body. The verbs expect success and give the body. */
export function apiClient(url, token) {
  async function request(method, route, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + route, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson && typeof body !== 'string' ? JSON.stringify(body) : body,
    });
    const { status, headers } = response;
    const repliesJson = headers.get('content-type')?.includes('json');
    return { status, headers, body: await (repliesJson ? response.json() : response.text()) };
  }

  const succeeding = (method) => async (route, body) => {
    const reply = await request(method, route, body);
    assert.ok(
      reply.status < 300,
      `${method} ${route}: ${reply.status} ${JSON.stringify(reply.body)}`,
    );
    return reply.body;
  };

  return {
    request,
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
  };
}
