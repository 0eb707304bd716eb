/**
 * Creates a client whose methods resolve with the JSON response body (null if empty). An error
 * status rejects with an Error that has `status`. A Buffer is sent raw, any other body as JSON.
 */
export function createApiClient(serverUrl, token) {
  async function sendRequest(method, path, body) {
    const isJson = body !== undefined && !Buffer.isBuffer(body);
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const responseText = await response.text();
    if (!response.ok) {
      const message = `${method} ${path} returned ${response.status}: ${responseText}`;
      throw Object.assign(new Error(message), { status: response.status });
    }
    return responseText ? JSON.parse(responseText) : null;
  }

  return {
    token,
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    delete: (path, body) => sendRequest('DELETE', path, body),
  };
}

/** Signs in and returns `{token, user}`. */
export function createSession(serverUrl, { email, password }) {
  return createApiClient(serverUrl).post('/auth/login', { email, password });
}

/** Signs in and returns a client that sends the session token. */
export async function createAuthenticatedClient(serverUrl, login) {
  const { token } = await createSession(serverUrl, login);
  return createApiClient(serverUrl, token);
}
