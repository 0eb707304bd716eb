import { act, screen, waitFor } from '@testing-library/react-native';
import { SEARCH_DEBOUNCE_MS } from '../../hooks/useDebouncedText';
import { fillField, pressControl } from './interactions';
import { createTestApp } from './testApp';

export const getList = () => screen.UNSAFE_getByProps({ testID: 'restaurant-list' });
// FlashList recycles its cells, so their order in the tree is not their order on screen.
export const listCardNames = () => getList().props.data.map(({ name }) => name);
export const expectCards = (names) =>
  waitFor(() => {
    expect(listCardNames()).toEqual(names);
    names.forEach((name) => expect(screen.getByText(name)).toBeOnTheScreen());
  });
export const toggleFilter = (name) => pressControl('checkbox', name);
export const pullToRefresh = () => act(() => getList().props.refreshControl.props.onRefresh());

/** Launches with a restaurant for each of `overridesList`, listed in that order. */
export async function openHome(...overridesList) {
  const app = await createTestApp();
  const restaurants = overridesList.map((overrides, index) =>
    app.server.database.addRestaurant({ ratingAvg: 4.8, ratingCount: 100 - index, ...overrides }),
  );
  await app.launch();
  await screen.findByText(restaurants[0].name);

  const advanceClock = (durationMs) => act(async () => app.adapters.clock.advanceBy(durationMs));
  async function enterSearchText(text) {
    await fillField('Restaurant or dish', text);
    await advanceClock(SEARCH_DEBOUNCE_MS);
  }
  return { ...app, restaurants, advanceClock, enterSearchText };
}
