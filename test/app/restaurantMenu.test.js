import { randomUUID } from 'node:crypto';
import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Logo } from '../../Components/Logo';
import { buildItem, buildSection } from '../../dev/fakeServer/builders';
import { fillField, pressButton, pressRadio } from '../support/interactions';
import { createRestaurantApp } from '../support/restaurantSteps';

describe('Menu', () => {
  async function openMenu(items, restaurantOverrides) {
    const menu = [buildSection({ items: items.map(buildItem) })];
    const { openRestaurant } = await createRestaurantApp({ menu, ...restaurantOverrides });
    await openRestaurant('Menu');
  }

  const buildLargestMenu = () =>
    Array.from({ length: 20 }, (_section, sectionIndex) =>
      buildSection({
        title: `Section ${sectionIndex}`,
        items: Array.from({ length: 100 }, (_item, itemIndex) =>
          buildItem({ name: `Dish ${sectionIndex}-${itemIndex}` }),
        ),
      }),
    );

  test('a row shows the name, description, price and weight', async () => {
    await openMenu([{ name: 'Manti', description: 'Qovoqli', weight: 5, unit: 'pcs' }]);

    expect(await screen.findByRole('button', { name: /Manti/ })).toHaveTextContent(
      "MantiQovoqli45\u2009\u2060000 so'm5 pcs",
    );
  });

  test('only an unavailable dish is marked', async () => {
    await openMenu([{ name: 'Manti' }, { name: 'Somsa', available: false }]);

    expect(await screen.findByRole('button', { name: /Somsa/ })).toHaveTextContent(/Unavailable/);
    expect(screen.getByRole('button', { name: /Manti/ })).not.toHaveTextContent(/Unavailable/);
  });

  test('a dish opens its large photo', async () => {
    await openMenu([{ name: 'Manti', photo: randomUUID() }]);

    await pressButton(/Manti/);

    expect(await screen.findByRole('img', { name: 'Manti' })).toBeOnTheScreen();
  });

  test("a dish's photo opens in the viewer", async () => {
    await openMenu([{ name: 'Manti', photo: randomUUID() }], { photos: [] });
    await pressButton(/Manti/);

    await pressButton('Enlarge the photo');

    // The fake sheet has no portal, so it hides its sibling, the viewer, from queries.
    const photo = await screen.findByLabelText('Photo 1 of 1', { includeHiddenElements: true });
    expect(photo).toBeOnTheScreen();
  });

  test('a large photo that fails to load leaves its preview uncovered', async () => {
    await openMenu([{ name: 'Manti', photo: randomUUID() }]);
    await pressButton(/Manti/);
    const photo = within(await screen.findByRole('img', { name: 'Manti' }));

    await fireEventAsync(photo.UNSAFE_getAllByType(Image).at(-1), 'error');

    expect(photo.UNSAFE_getByType(Image).props.source.uri).toMatch(/small\.jpg$/);
    expect(photo.UNSAFE_queryAllByType(Logo).length).toBe(0);
  });

  test.each([
    [12, 'Service 12%'],
    [0, 'No service charge'],
  ])('a service charge of %i reads "%s"', async (serviceChargePercent, expected) => {
    await openMenu([{}], { serviceChargePercent });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('a menu of empty sections has an empty state', async () => {
    await openMenu([]);

    expect(await screen.findByText('No menu yet')).toBeOnTheScreen();
  });

  test('the search keeps only the matching dishes', async () => {
    await openMenu([{ name: 'Lagʻmon' }, { name: 'Manti' }]);

    await pressButton('Search the menu');
    await fillField('Dish or ingredient', 'лагман');

    await waitFor(() => expect(screen.queryByText('Manti')).toBeNull());
    expect(screen.getByText('Lagʻmon')).toBeOnTheScreen();
  });

  test('a search without a match leads back to the whole menu', async () => {
    await openMenu([{ name: 'Manti' }]);
    await pressButton('Search the menu');
    await fillField('Dish or ingredient', 'sushi');

    await pressButton('Show the whole menu');

    expect(await screen.findByText('Manti')).toBeOnTheScreen();
  });

  test('a menu of 2,000 items mounts only the rows near the screen', async () => {
    await openMenu([], { menu: buildLargestMenu() });

    expect((await screen.findAllByText(/^Dish /)).length).toBeLessThan(30);
  });

  test('a chip of the strip jumps to its section', async () => {
    await openMenu([], { menu: buildLargestMenu() });

    await pressRadio('Section 15');

    expect(await screen.findByText('Dish 15-0')).toBeOnTheScreen();
  });

  test('a pressed chip of the strip is selected', async () => {
    await openMenu([], { menu: buildLargestMenu() });

    await pressRadio('Section 15');
    await screen.findByText('Dish 15-0');

    expect(screen.getByRole('radio', { name: 'Section 15' })).toBeChecked();
  });
});
