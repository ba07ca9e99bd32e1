import { readFileSync } from 'node:fs';
import path from 'node:path';
import axios, { AxiosError, AxiosHeaders, type InternalAxiosRequestConfig } from 'axios';

export type Reply = { status?: number; body?: unknown; contentType?: string } | 'network' | 'timeout';
type Handler = (request: InternalAxiosRequestConfig) => Reply | Promise<Reply>;

/** Reads a recorded response of the fake API, such as `stats-sales` or `auth-login.post`. */
export function loadFixture(name: string) {
  return JSON.parse(readFileSync(path.join(__dirname, '../fake_api/fixtures', `${name}.json`), 'utf8'));
}

export function replyWithError(status: number, code: string): Reply {
  return { status, body: { code, message: code, details: null } };
}

function replyWithFixture({ method, url = '' }: InternalAxiosRequestConfig): Reply {
  if (url === '/auth/logout') return { status: 204 };
  const name = url
    .slice(1)
    .replace(/^(stats\/flyers|admin\/users|admin\/pos)\/[^/]+/, '$1/id')
    .replaceAll('/', '-');
  return { body: loadFixture(method === 'get' ? name : `${name}.${method}`) };
}

/** Answers the requests of every axios instance created after it, with the fixtures unless a route is overridden. */
export function createMockServer() {
  const handlers = new Map<string, Handler>();
  const requests: InternalAxiosRequestConfig[] = [];

  const server = {
    isOffline: false,
    on(url: string, handler: Handler | Reply) {
      handlers.set(url, typeof handler === 'function' ? handler : () => handler);
    },
    listRequests: (url: string) => requests.filter((request) => request.url === url),
  };

  axios.defaults.adapter = async (config) => {
    requests.push(config);
    const reply = server.isOffline ? 'network' : await (handlers.get(config.url ?? '') ?? replyWithFixture)(config);
    if (reply === 'network') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (reply === 'timeout') throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);

    const { status = 200, body = null, contentType = 'application/json' } = reply;
    const headers = new AxiosHeaders({ 'content-type': contentType });
    const response = { status, statusText: '', headers, config, data: JSON.stringify(body) };
    if (status >= 400) throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    return response;
  };
  return server;
}
