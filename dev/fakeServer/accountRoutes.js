import { sendProblem } from './responses';

export const VALID_PASSWORD = 'green-tea-2027';
export const VALID_CODE = '482915';

/** Every address has an account with `VALID_PASSWORD`. One that starts with `curator` is a curator's. */
export function addAccountRoutes(router, database) {
  function createSession(email) {
    const role = email.startsWith('curator') ? 'curator' : 'manager';
    return database.createSession({ email, role });
  }

  router.post('/auth/login', ({ body }, response) => {
    if (body.password === VALID_PASSWORD) response.json(createSession(body.email));
    else sendProblem(response, 401, 'invalid_credentials');
  });

  router.post('/auth/logout', (_request, response) => response.sendStatus(204));

  for (const purpose of ['register', 'reset']) {
    router.post(`/auth/${purpose}`, (_request, response) => response.status(202).end());

    router.post(`/auth/${purpose}/confirm`, ({ body }, response) => {
      if (body.code === VALID_CODE) response.json(createSession(body.email));
      else sendProblem(response, 422, 'validation_failed', [{ field: 'code', code: 'invalid' }]);
    });
  }

  router.delete('/account', ({ body }, response) => {
    const errors = [{ field: 'password', code: 'incorrect' }];
    if (body.password === VALID_PASSWORD) response.sendStatus(204);
    else sendProblem(response, 422, 'validation_failed', errors);
  });
}
