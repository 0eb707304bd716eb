import { useEffect } from 'react';
import { useSessionStore } from '../hooks/useStores';

/** Opens sign-in above the current screen when the session store asks for it. */
export function useSignInPrompt(navigationRef) {
  const isPromptOpen = useSessionStore((session) => session.signInPrompt === 'open');

  useEffect(() => {
    if (isPromptOpen) navigationRef.navigate('SignIn', { isInterruption: true });
  }, [isPromptOpen, navigationRef]);
}
