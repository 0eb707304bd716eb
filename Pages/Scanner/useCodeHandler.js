import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useOpenRestaurantLink } from '../../hooks/useOpenRestaurantLink';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../utils/errorMessages';
import { parseRestaurantLink } from '../../utils/restaurantLinks';

const FAILURE_DURATION_MS = 4000;

function describeLoadFailure(t, error) {
  if (error.code === 'not_found')
    return { icon: 'store-remove-outline', message: t('restaurant.notFound.title') };
  if (error.code === 'offline')
    return { icon: 'cloud-off-outline', message: t('restaurant.notCached.title') };
  return { icon: 'alert-circle-outline', message: describeError(t, error) };
}

/**
 * Turns the camera's repeated reports of a code into at most one navigation. A code that failed is
 * ignored for as long as `failure` is shown.
 */
export function useCodeHandler() {
  const { t } = useTranslation();
  const { adapters, restaurantStore, serverUrl } = useRuntime();
  const openRestaurantLink = useOpenRestaurantLink();
  const [{ isOpening, failure }, setScanState] = useState({});
  // Refs, because several frames can arrive before the next render.
  const isBusyRef = useRef(false);
  const failedCodesRef = useRef(new Set());
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useEffect(() => {
    if (!failure) return undefined;
    AccessibilityInfo.announceForAccessibility(failure.message);
    return adapters.clock.schedule(() => {
      failedCodesRef.current.clear();
      setScanState({});
    }, FAILURE_DURATION_MS);
  }, [adapters, failure]);

  function rejectCode(text, codeFailure) {
    failedCodesRef.current.add(text);
    isBusyRef.current = false;
    setScanState({ failure: codeFailure });
  }

  async function handleCode(text) {
    if (isBusyRef.current || failedCodesRef.current.has(text)) return;
    const link = parseRestaurantLink(text, serverUrl);
    if (!link) {
      rejectCode(text, { icon: 'qrcode-remove', message: t('scanner.foreignCode') });
      return;
    }

    isBusyRef.current = true;
    setScanState({ isOpening: true });
    try {
      await restaurantStore.getState().loadRestaurant(link.restaurantId);
    } catch (error) {
      rejectCode(text, describeLoadFailure(t, error));
      return;
    }
    if (!isMountedRef.current) return;
    adapters.haptics.signalSuccess();
    openRestaurantLink(link);
  }

  return { handleCode, isOpening, failure };
}
