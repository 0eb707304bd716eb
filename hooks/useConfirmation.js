import { useConfirmationStore } from './useStores';

/** Returns `requestConfirmation({title, message, confirmLabel})`, which resolves to a boolean. */
export function useConfirmation() {
  return useConfirmationStore((confirmation) => confirmation.requestConfirmation);
}
