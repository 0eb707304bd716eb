import { createStore } from 'zustand';
import { CURATOR_KEY, MANAGER_KEY } from '../constants/queryKeys';
import { revokeSession } from '../services/api/account';
import { createStoredValue } from '../services/storedValue';

/** Other routes get no token, so that a manager's own reviews and browsing stay anonymous. */
const AUTHENTICATED_ROUTE = /^\/(manager\/|curator\/|account$|auth\/logout$)/;

const PRIVATE_QUERY_KEYS = [MANAGER_KEY, CURATOR_KEY];

export function createSessionStore({ adapters, client, confirmationStore, queryClient }) {
  const storedSession = createStoredValue(adapters.tokenStore, 'session');

  const store = createStore((set, get) => ({
    token: null,
    /** @type {import('../services/api/schema').components['schemas']['SessionUser'] | null} */
    user: null,
    /** The server refused the token. `user` stays set, so that open forms stay mounted. */
    isExpired: false,
    /**
     * A 401 opens sign-in. Once the user has dismissed it, only a refused write or
     * `openSignInPrompt` opens it again, so that background refetches cannot cause a loop.
     * @type {'closed' | 'open' | 'dismissed'}
     */
    signInPrompt: 'closed',

    openSignInPrompt: () => set({ signInPrompt: 'open' }),

    dismissSignInPrompt() {
      if (get().signInPrompt === 'open') set({ signInPrompt: 'dismissed' });
    },

    async load() {
      set({ ...(await storedSession.read()) });
    },

    async startSession({ token, user }) {
      await storedSession.write({ token, user });
      if (user.id !== get().user?.id) {
        removePrivateQueries();
        // A question that waited below sign-in can name the previous user's restaurant.
        confirmationStore.getState().submitAnswer(false);
      }
      set({ token, user, isExpired: false, signInPrompt: 'closed' });
      PRIVATE_QUERY_KEYS.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
    },

    async endSession() {
      set({ token: null, user: null, isExpired: false, signInPrompt: 'closed' });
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
    PRIVATE_QUERY_KEYS.forEach((queryKey) => queryClient.removeQueries({ queryKey }));
  }

  client.interceptors.request.use((request) => {
    const { token, signInPrompt } = store.getState();
    if (token && AUTHENTICATED_ROUTE.test(request.url)) {
      request.headers.Authorization = `Bearer ${token}`;
      if (signInPrompt === 'dismissed' && request.method !== 'get') {
        store.setState({ signInPrompt: 'closed' });
      }
    }
    return request;
  });
  client.interceptors.response.use(null, (error) => {
    const { user, signInPrompt } = store.getState();
    if (error.code === 'unauthorized' && user && signInPrompt !== 'dismissed') {
      store.setState({ isExpired: true, signInPrompt: 'open' });
    }
    throw error;
  });
  return store;
}
