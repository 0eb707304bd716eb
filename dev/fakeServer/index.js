// The API's routes, served from memory with no business rules. The Jest tests run against it.
import { once } from 'node:events';
import express from 'express';
import { addAccountRoutes } from './accountRoutes';
import { addCuratorRoutes } from './curatorRoutes';
import { createDatabase } from './database';
import { createEventServer } from './events';
import { createFaults } from './faults';
import { addFeedbackRoutes } from './feedbackRoutes';
import { addManagerRestaurantRoutes } from './managerRestaurantRoutes';
import { addMenuRoutes } from './menuRoutes';
import { addPublicRoutes } from './publicRoutes';
import { addQuestionnaireRoutes } from './questionnaireRoutes';
import { requireSession, sendProblem } from './responses';
import { addReviewRoutes } from './reviewRoutes';
import { addTableRoutes } from './tableRoutes';

/** Each receives `(router, database)`. */
const ROUTE_MODULES = [
  // Diners
  addPublicRoutes,
  addReviewRoutes,
  // Managers
  addAccountRoutes,
  addManagerRestaurantRoutes,
  addMenuRoutes,
  addQuestionnaireRoutes,
  addTableRoutes,
  addFeedbackRoutes,
  // Curators
  addCuratorRoutes,
];

export async function startFakeServer(clock) {
  const database = createDatabase(clock);
  const faults = createFaults();
  const requests = [];

  function recordRequest(request, response, next) {
    const { method, path, url, query, headers, body } = request;
    const record = { method, path, url, query: { ...query }, headers, body, response: null };
    requests.push(record);
    const sendJson = response.json.bind(response);
    response.json = (responseBody) => {
      record.response = {
        status: response.statusCode,
        body: JSON.parse(JSON.stringify(responseBody)),
      };
      return sendJson(responseBody);
    };
    next();
  }

  const router = express.Router();
  const httpServer = express()
    .use(
      express.json(),
      express.raw({ type: () => true, limit: '12mb' }),
      recordRequest,
      faults.applyFault,
    )
    .use(['/manager', '/curator', '/account'], requireSession(database))
    .use(router, (_request, response) => sendProblem(response, 404, 'not_found'))
    .listen(0, '127.0.0.1');
  ROUTE_MODULES.forEach((addRoutes) => addRoutes(router, database));
  const eventServer = createEventServer(httpServer);
  await once(httpServer, 'listening');

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    database,
    ...faults.controls,
    ...eventServer,
    /** Every request so far, as `{method, path, url, query, headers, body, response}`. */
    requests,
    /** @param {string} route A method and a path, such as `POST /reviews`. */
    findRequests: (route) => requests.filter(({ method, path }) => `${method} ${path}` === route),
    listRoutes: () =>
      router.stack.flatMap(({ route }) =>
        Object.keys(route.methods).map((method) => ({ method, path: route.path })),
      ),
    async close() {
      httpServer.close();
      httpServer.closeAllConnections();
      eventServer.dropSockets();
      await once(httpServer, 'close');
    },
  };
}
