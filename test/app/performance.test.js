import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { buildItem, buildSection } from '../../dev/fakeServer/builders';
import { fillField, pressRadio } from '../support/interactions';
import { buildMenu } from '../support/menus';
import { createRestaurantApp } from '../support/restaurantSteps';

const listPhotoFileNames = () =>
  screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri.split('/').at(-1));

/** Resolves to `hasRendered()`. Each render gives an element a new props object. */
async function watchRenders(role, name) {
  const { props } = await screen.findByRole(role, { name });
  return () => screen.getByRole(role, { name }).props !== props;
}

test('a card loads the medium photo', async () => {
  const { launch, restaurant } = await createRestaurantApp({ photos: [randomUUID()] });

  await launch();
  await screen.findByText(restaurant.name);

  expect(listPhotoFileNames()).toEqual(['medium.jpg']);
});

test('a menu row loads the small photo', async () => {
  const menu = buildMenu({ name: 'Manti', photo: randomUUID() });
  const { openRestaurant } = await createRestaurantApp({ menu, photos: [] });

  await openRestaurant('Menu');
  await screen.findByText('Manti');

  expect(listPhotoFileNames()).toEqual(['small.jpg']);
});

test.each([
  ['the filter chips', 'radio', 'Grill'],
  ['the city picker', 'button', /Where to eat/],
])('typing in Home does not render %s', async (_description, role, name) => {
  const { launch, restaurant } = await createRestaurantApp();
  await launch();
  await screen.findByText(restaurant.name);
  const hasRendered = await watchRenders(role, name);

  await fillField('Restaurant or dish', restaurant.name);

  expect(hasRendered()).toBe(false);
});

test('a change of the menu section renders only the chips that change', async () => {
  const menu = ['Osh', 'Kabob', 'Choy'].map((title) =>
    buildSection({ title, items: [buildItem()] }),
  );
  const { openRestaurant } = await createRestaurantApp({ menu });
  await openRestaurant('Menu');
  const watchers = [];
  for (const { title } of menu) watchers.push(await watchRenders('radio', title));

  await pressRadio('Kabob');

  expect(watchers.map((hasRendered) => hasRendered())).toEqual([true, true, false]);
});
