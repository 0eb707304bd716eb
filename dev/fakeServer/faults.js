import { sendProblem } from './responses';

/**
 * Injects faults into the fake server. A `route` is a method and a path, such as `POST /reviews`, or
 * `*` for every request. Each control returns a function that ends the fault.
 */
export function createFaults() {
  const activeFaults = new Set();

  function addFault(route, handleRequest) {
    const fault = { route, handleRequest };
    activeFaults.add(fault);
    return () => {
      activeFaults.delete(fault);
    };
  }

  function applyFault(request, response, next) {
    const routes = ['*', `${request.method} ${request.path}`];
    const fault = [...activeFaults].findLast(({ route }) => routes.includes(route));
    if (fault) fault.handleRequest(request, response, next);
    else next();
  }

  const controls = {
    /** Closes the connection without handling the request. */
    dropRequests: (route = '*') => addFault(route, (request) => request.socket.destroy()),

    /** Handles the request, then closes the connection instead of answering. */
    dropResponses: (route) =>
      addFault(route, (request, response, next) => {
        response.end = () => request.socket.destroy();
        next();
      }),

    /** Answers with a problem document. */
    failRequests: (route, { status = 500, code = 'internal_error', errors } = {}) =>
      addFault(route, (_request, response) => sendProblem(response, status, code, errors)),

    /** Holds requests until the fault ends, then handles them. */
    delayRequests(route) {
      const pendingHandlers = [];
      const removeFault = addFault(route, (_request, _response, next) =>
        pendingHandlers.push(next),
      );
      return () => {
        removeFault();
        pendingHandlers.forEach((handleRequest) => handleRequest());
      };
    },

    /** Answers every request with an HTML page, as a hotel's Wi-Fi does before its login. */
    serveCaptivePortal: () =>
      addFault('*', (_request, response) => response.send('<h1>Wi-Fi</h1>')),
  };

  return { applyFault, controls };
}
