import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { HOME_ROUTE_BY_ROLE } from '../../constants/routes';
import { useSessionStore } from '../../hooks/useStores';

/**
 * Closes sign-in, and the account screens above it, when a session starts. A user whose work a 401
 * interrupted returns to that work; anyone else lands on the first screen of their role.
 */
export function useSignInExit() {
  const navigation = useNavigation();
  const route = useRoute();
  const { token, user, dismissSignInPrompt } = useSessionStore();
  const previousSessionRef = useRef({ token, user });

  // An effect, because a role's routes exist only after the navigator has rendered its session.
  useEffect(() => {
    const previousSession = previousSessionRef.current;
    if (token === null || token === previousSession.token) return;
    previousSessionRef.current = { token, user };

    const isResuming = route.params?.isInterruption && user.id === previousSession.user?.id;
    navigation.dispatch((state) => {
      const signInIndex = state.routes.findIndex(({ key }) => key === route.key);
      const routes = state.routes.slice(0, signInIndex);
      if (!isResuming) routes.push({ name: HOME_ROUTE_BY_ROLE[user.role] });
      return CommonActions.reset({ index: routes.length - 1, routes });
    });
  }, [navigation, route, token, user]);

  useEffect(() => dismissSignInPrompt, [dismissSignInPrompt]);
}
