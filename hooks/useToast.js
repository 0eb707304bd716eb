import { useShallow } from 'zustand/react/shallow';
import { useToastStore } from './useStores';

/** Returns `showToast(message)` and `showError(error)`. */
export function useToast() {
  return useToastStore(useShallow(({ showToast, showError }) => ({ showToast, showError })));
}
