import { startFakeServer } from '../../dev/fakeServer';
import { createFakeClock } from '../fakes/clock';
import { findContractViolations, findPathTemplate } from '../support/apiContract';

test('every route of the fake server is in the OpenAPI document', async () => {
  const server = await startFakeServer(createFakeClock());
  await server.close();

  const undocumentedRoutes = server
    .listRoutes()
    .filter(({ method, path }) => !findPathTemplate(method, path));

  expect(undocumentedRoutes).toEqual([]);
});

test('the contract check reports a response that lacks a required field', () => {
  const response = { status: 200, body: { items: [{ id: 'khiva', names: {}, lat: 41 }] } };

  const violations = findContractViolations({
    method: 'GET',
    path: '/cities',
    headers: {},
    response,
  });

  expect(violations).toEqual([expect.stringContaining("required property 'lng'")]);
});
