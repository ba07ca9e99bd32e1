interface RequestOptions {
  token?: string;
  /** Makes the request a POST. An object is sent as JSON. */
  body?: object | FormData;
}

/** Sends a request from the test process, and rejects unless the status is 2xx. */
export async function sendRequest(url: string, { token, body }: RequestOptions = {}): Promise<Response> {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  if (!response.ok) {
    throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  }
  return response;
}

export async function requestJson<Result>(url: string, options?: RequestOptions): Promise<Result> {
  return (await sendRequest(url, options)).json() as Promise<Result>;
}
