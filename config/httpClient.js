import { create as createAxios, isCancel } from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

/** A failed request. `code` is the server's problem code, or `offline` when it sent none. */
export class ApiError extends Error {
  /** @param {import('../services/api/schema').components['schemas']['Problem']} [problem] */
  constructor(problem) {
    super(problem?.detail ?? 'The server did not answer');
    this.name = 'ApiError';
    this.code = problem?.code ?? 'offline';
    this.status = problem?.status;
    this.fieldErrors = problem?.errors ?? [];
  }
}

function rejectHtmlResponse(response) {
  // The API never sends HTML, so the reply came from a captive portal.
  if (response.headers['content-type']?.includes('text/html')) throw new ApiError();
  return response;
}

function convertAxiosError(error) {
  throw isCancel(error) ? error : new ApiError(error.response?.data);
}

/** Creates the app's one axios instance. It rejects with an `ApiError` unless it was cancelled. */
export function createHttpClient(serverUrl) {
  const client = createAxios({ baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS });
  client.interceptors.response.use(rejectHtmlResponse, convertAxiosError);
  return client;
}
