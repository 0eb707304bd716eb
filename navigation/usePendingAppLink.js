import { useEffect } from 'react';
import { useOpenRestaurantLink } from '../hooks/useOpenRestaurantLink';
import { useAppLinkStore } from '../hooks/useStores';

/** Opens each incoming link once. The caller stays mounted from the end of onboarding. */
export function usePendingAppLink() {
  const { pendingLink, clearPendingLink } = useAppLinkStore();
  const openRestaurantLink = useOpenRestaurantLink();

  useEffect(() => {
    if (!pendingLink) return;
    clearPendingLink();
    openRestaurantLink(pendingLink);
  }, [clearPendingLink, openRestaurantLink, pendingLink]);
}
