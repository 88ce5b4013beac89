type Headers = Record<string, string>;

export interface ApiAnswer<Body> {
  status: number;
  headers: Response['headers'];
  /** Parsed when it is JSON, else the text. */
  body: Body;
  bytes: Buffer;
}

const isSentAsIs = (body: unknown) =>
  typeof body === 'string' ||
  body instanceof Uint8Array ||
  body instanceof FormData ||
  body instanceof URLSearchParams;

function encode(body: unknown): { body?: RequestInit['body']; headers?: Headers } {
  if (body === undefined) return {};
  const isForm = body instanceof FormData || body instanceof URLSearchParams;
  return {
    body: isSentAsIs(body) ? (body as RequestInit['body']) : JSON.stringify(body),
    headers: isForm ? {} : { 'content-type': 'application/json' },
  };
}

/** Calls the API over real HTTP, and returns refusals like any other answer. */
export function apiClient(baseUrl: string, token?: string) {
  async function send<Body>(
    method: string,
    path: string,
    body?: unknown,
    headers: Headers = {}
  ): Promise<ApiAnswer<Body>> {
    const encoded = encode(body);
    const response = await fetch(baseUrl + path, {
      method,
      redirect: 'manual',
      body: encoded.body,
      headers: {
        ...encoded.headers,
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    const parsed = (isJson ? JSON.parse(bytes.toString()) : bytes.toString()) as Body;
    return { status: response.status, headers: response.headers, body: parsed, bytes };
  }
  const reading =
    (method: string) =>
    <Body>(path: string, headers?: Headers) =>
      send<Body>(method, path, undefined, headers);
  const writing =
    (method: string) =>
    <Body>(path: string, body?: unknown, headers?: Headers) =>
      send<Body>(method, path, body, headers);

  return {
    send,
    get: reading('GET'),
    delete: reading('DELETE'),
    post: writing('POST'),
    patch: writing('PATCH'),
    put: writing('PUT'),
  };
}
