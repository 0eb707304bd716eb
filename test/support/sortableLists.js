import { fireEventAsync, screen } from '@testing-library/react-native';

const HANDLE_LABEL_PREFIX = 'Move: ';

/** Opens an entry's move sheet as a screen reader does. */
export async function activateDragHandle(name) {
  const handle = await screen.findByRole('button', { name: HANDLE_LABEL_PREFIX + name });
  await fireEventAsync(handle, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
}

/** Lists the names of the entries that have a handle, in the order on screen. */
export function listSortableNames() {
  return screen
    .getAllByLabelText(new RegExp(`^${HANDLE_LABEL_PREFIX}`))
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel)
    .map((label) => label.slice(HANDLE_LABEL_PREFIX.length));
}
