/** Returns `get`, `post`, `put`, `patch` and `delete`, which resolve to `{ status, headers, body }`. */
export function createHttpClient(baseUrl, token) {
  const createMethod = (method) => async (path, body, headers) => {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  };
  return Object.fromEntries(
    ['get', 'post', 'put', 'patch', 'delete'].map((name) => [
      name,
      createMethod(name.toUpperCase()),
    ]),
  );
}
