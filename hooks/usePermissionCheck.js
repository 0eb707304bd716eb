import { useEffect, useEffectEvent, useRef } from 'react';
import { useIsScreenActive } from './useIsScreenActive';

/**
 * Calls `checkPermission({mayPrompt})` whenever the screen becomes active, since the user may have
 * changed the system settings. Only the first call may prompt: Android reports its permission dialog
 * as a trip to the background, so prompting on each return would never end.
 */
export function usePermissionCheck(checkPermission) {
  const isScreenActive = useIsScreenActive();
  const hasPromptedRef = useRef(false);
  const runCheck = useEffectEvent(checkPermission);

  useEffect(() => {
    if (!isScreenActive) return;
    runCheck({ mayPrompt: !hasPromptedRef.current });
    hasPromptedRef.current = true;
  }, [isScreenActive]);
}
