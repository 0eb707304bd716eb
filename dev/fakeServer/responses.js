import { STATUS_CODES } from 'node:http';

const DEFAULT_PAGE_SIZE = 50;

export function sendProblem(response, status, code, errors) {
  const problem = {
    type: 'about:blank',
    title: STATUS_CODES[status],
    status,
    detail: code,
    code,
    errors,
  };
  response.status(status).type('application/problem+json').json(problem);
}

/** Middleware that sets `request.user` from the Bearer token, or answers 401. */
export const requireSession = (database) => (request, response, next) => {
  request.user = database.usersByToken.get(request.headers.authorization?.replace('Bearer ', ''));
  if (request.user) next();
  else sendProblem(response, 401, 'unauthorized');
};

export function pickFields(record, fieldNames) {
  return Object.fromEntries(fieldNames.map((name) => [name, record[name]]));
}

/** Cuts a page out of `items`. The cursor is an offset. */
export function buildPage(items, { limit = DEFAULT_PAGE_SIZE, cursor = 0 }) {
  const endIndex = Number(cursor) + Number(limit);
  return {
    items: items.slice(Number(cursor), endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}
