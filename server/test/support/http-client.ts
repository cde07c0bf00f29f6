/** Calls the server at `origin`. `sendRequest` returns the JSON reply, and throws unless the status is 2xx. */
export function createHttpClient(origin: string, token?: string) {
  return async function sendRequest(
    method: string,
    path: string,
    body?: object,
  ) {
    const isJson = body && !(body instanceof FormData);
    const response = await fetch(origin + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    }
    return text && JSON.parse(text);
  };
}

export async function getStatusCode(url: string) {
  const response = await fetch(url);
  await response.body?.cancel();
  return response.status;
}
