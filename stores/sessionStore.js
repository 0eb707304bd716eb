import { createStore } from 'zustand';
import { revokeSession } from '../services/api/account';
import { createStoredValue } from '../services/storedValue';

/** Other routes get no token, so that a manager's own reviews and browsing stay anonymous. */
const AUTHENTICATED_ROUTE = /^\/(manager\/|curator\/|account$|auth\/logout$)/;

/** The first element of every query key whose data belongs to the signed-in user. */
const PRIVATE_QUERY_SCOPES = ['manager', 'curator'];

export function createSessionStore({ adapters, client, queryClient }) {
  const storedSession = createStoredValue(adapters.tokenStore, 'session');

  const store = createStore((set, get) => ({
    token: null,
    /** @type {import('../services/api/schema').components['schemas']['SessionUser'] | null} */
    user: null,
    /** The server refused the token. `user` stays set, so that open forms stay mounted. */
    isExpired: false,

    async load() {
      set({ ...(await storedSession.read()) });
    },

    async startSession({ token, user }) {
      await storedSession.write({ token, user });
      if (user.id !== get().user?.id) removePrivateQueries();
      set({ token, user, isExpired: false });
    },

    async endSession() {
      set({ token: null, user: null, isExpired: false });
      removePrivateQueries();
      await storedSession.remove();
    },

    /** Ends the session on the phone at once. A token that cannot be revoked expires unused. */
    async signOut() {
      revokeSession(client, get().token).catch(() => {});
      await get().endSession();
    },
  }));

  function removePrivateQueries() {
    PRIVATE_QUERY_SCOPES.forEach((scope) => queryClient.removeQueries({ queryKey: [scope] }));
  }

  client.interceptors.request.use((request) => {
    const { token } = store.getState();
    if (token && AUTHENTICATED_ROUTE.test(request.url)) {
      request.headers.Authorization = `Bearer ${token}`;
    }
    return request;
  });
  client.interceptors.response.use(null, (error) => {
    if (error.code === 'unauthorized' && store.getState().user) store.setState({ isExpired: true });
    throw error;
  });
  return store;
}
