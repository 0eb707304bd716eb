// Checks the traffic between the app and the fake server against the real server's OpenAPI document.
import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import document from '../../server/openapi.json';

const ajv = new Ajv({ strict: false, validateSchema: false, logger: false });
addFormats(ajv);
ajv.addSchema(document, 'openapi');

/** Returns the documented path that serves `path`. As in the router, a literal path wins. */
export function findPathTemplate(method, path) {
  const matchesPath = (template) =>
    new RegExp(`^${template.replace(/{\w+}/g, '[^/]+')}$`).test(path);
  const templates = Object.keys(document.paths).filter(
    (template) => document.paths[template][method.toLowerCase()],
  );
  return templates.includes(path) ? path : templates.find(matchesPath);
}

function validateBody(pointerSegments, body) {
  const segments = [...pointerSegments, 'content', 'application/json', 'schema'];
  const pointer = segments.map((segment) => String(segment).replaceAll('/', '~1')).join('/');
  const validate = ajv.getSchema(`openapi#/${encodeURI(pointer)}`);
  const location = pointerSegments.join(' ');
  if (!validate) return [`${location}: no JSON body is documented`];
  return validate(body) ? [] : [`${location}: ${ajv.errorsText(validate.errors)}`];
}

/** Describes each way in which a recorded request, or its successful response, breaks the contract. */
export function findContractViolations({ method, path, headers, body, response }) {
  const template = findPathTemplate(method, path);
  if (!template) return [`${method} ${path} is not documented`];

  const operation = ['paths', template, method.toLowerCase()];
  const hasJsonRequest = headers['content-type']?.startsWith('application/json') && body;
  const hasJsonResponse = response !== null && response.status < 300;
  return [
    ...(hasJsonRequest ? validateBody([...operation, 'requestBody'], body) : []),
    ...(hasJsonResponse
      ? validateBody([...operation, 'responses', response.status], response.body)
      : []),
  ];
}
