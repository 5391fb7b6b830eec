import { waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';

export const MEMORY_API_URL = 'http://127.0.0.1:9';

type Fault = 'none' | 'delay' | 'fail' | 'unauthorized' | 'unreachable';

/**
 * An in-memory API for screen tests. It stores rows and implements no rules: a list is paged but
 * never filtered or sorted. Call it once at the top of a test file.
 */
export function setUpMemoryServer() {
  const lists = new Map<string, { rows: object[]; extraFields: object }>();
  const replies = new Map<string, { body: unknown; status: number }>();

  const server = {
    fault: 'none' as Fault,
    requests: [] as {
      method: string;
      path: string;
      query: URLSearchParams;
      headers: Headers;
      body: unknown;
    }[],
    /** Serves `rows` in pages at `path` and singly at `path/{id}`; POST, PUT and DELETE change them. */
    setRows(path: string, rows: object[], extraFields = {}) {
      lists.set(path, { rows: [...rows], extraFields });
    },
    /** Answers `route`, such as "POST /reviews", with a fixed body. Takes precedence over rows. */
    setReply(route: string, body: unknown, status = 200) {
      replies.set(route, { body, status });
    },
    getRequests(route: string) {
      return server.requests.filter(({ method, path }) => `${method} ${path}` === route);
    },
    /** Returns the last request to `route` once there are `count` of them. */
    async waitForRequest(route: string, count = 1) {
      await waitFor(() => expect(server.getRequests(route)).toHaveLength(count));
      return server.getRequests(route).at(-1);
    },
  };

  function respondWithPage({ rows, extraFields }, query: URLSearchParams) {
    const start = Number(query.get('cursor'));
    const end = start + Number(query.get('limit') ?? 20);
    const nextCursor = end < rows.length ? String(end) : null;
    return HttpResponse.json({ ...extraFields, items: rows.slice(start, end), nextCursor });
  }

  function respondFromRows({ method, path, query, body }) {
    const list = lists.get(path);
    if (list && method === 'GET') return respondWithPage(list, query);
    if (list && method === 'POST') {
      list.rows.unshift({ id: `created-${list.rows.length}`, version: 1, ...body });
      return HttpResponse.json(list.rows[0], { status: 201 });
    }

    const [, listPath, id] = /^(.*)\/([^/]*)$/.exec(path);
    const rows = lists.get(listPath)?.rows ?? [];
    const index = rows.findIndex((row) => row.id === id);
    if (index < 0) return HttpResponse.json({ code: 'not_found' }, { status: 404 });
    if (method === 'DELETE') {
      rows.splice(index, 1);
      return new HttpResponse(null, { status: 204 });
    }
    rows[index] = { ...rows[index], ...body };
    return HttpResponse.json(rows[index]);
  }

  async function respond({ request: rawRequest }) {
    const { method, headers } = rawRequest;
    const { pathname: path, searchParams: query } = new URL(rawRequest.url);
    const body = headers.get('content-type')?.includes('json')
      ? await rawRequest.json()
      : undefined;
    const request = { method, path, query, headers, body };
    server.requests.push(request);

    if (server.fault === 'delay') await new Promise(() => {});
    if (server.fault === 'unreachable') return HttpResponse.error();
    if (server.fault === 'fail')
      return HttpResponse.json({ code: 'internal_error' }, { status: 500 });
    if (server.fault === 'unauthorized' && headers.has('authorization')) {
      return HttpResponse.json({ code: 'unauthorized' }, { status: 401 });
    }
    const reply = replies.get(`${method} ${path}`);
    return reply
      ? HttpResponse.json(reply.body, { status: reply.status })
      : respondFromRows(request);
  }

  const interceptor = setupServer(http.all(`${MEMORY_API_URL}/*`, respond));
  beforeAll(() => interceptor.listen({ onUnhandledRequest: 'error' }));
  afterAll(() => interceptor.close());
  beforeEach(() => {
    lists.clear();
    replies.clear();
    server.fault = 'none';
    server.requests = [];
    server.setReply('GET /health/live', { status: 'ok' });
  });

  return server;
}
