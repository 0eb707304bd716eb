import { createHttpClient } from '../../config/httpClient';
import { createQueryClient } from '../../config/queryClient';
import { createConfirmationStore } from '../../stores/confirmationStore';
import { createSessionStore } from '../../stores/sessionStore';
import { createFakeKeyValueStore } from '../fakes/keyValueStore';

test.each([
  ['get', 'dismissed'],
  ['post', 'open'],
])('after a dismissal, a refused %s request leaves the prompt %s', async (method, expected) => {
  const client = createHttpClient('https://piyola.test');
  client.defaults.adapter = () => Promise.reject({ response: { data: { code: 'unauthorized' } } });
  const adapters = { tokenStore: createFakeKeyValueStore() };
  const store = createSessionStore({
    adapters,
    client,
    confirmationStore: createConfirmationStore(),
    queryClient: createQueryClient(),
  });
  await store.getState().startSession({ token: 'revoked', user: { id: 'aziz' } });
  await expect(client.get('/manager/restaurants')).rejects.toThrow();
  store.getState().dismissSignInPrompt();

  await expect(client.request({ method, url: '/manager/restaurants' })).rejects.toThrow();

  expect(store.getState().signInPrompt).toBe(expected);
});
