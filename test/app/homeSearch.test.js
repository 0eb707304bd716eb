import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { expectCards, getList, listCardNames, openHome } from '../support/home';
import { fillField } from '../support/interactions';
import { buildMenu } from '../support/menus';

describe('search', () => {
  test.each([
    ['name', 'бодом'],
    ['category', 'чайхана'],
    ['district', 'чиланзар'],
  ])('matches a %s in another script before any request', async (_field, text) => {
    const { server } = await openHome(
      { name: 'Anor' },
      { name: 'Bodom', categoryId: 'teahouse', district: 'Chilonzor' },
    );

    await fillField('Restaurant or dish', text);

    expect(listCardNames()).toEqual(['Bodom']);
    expect(server.findRequests('GET /restaurants')).toEqual([]);
  });

  test('lists a dish match below a name match', async () => {
    const { enterSearchText } = await openHome(
      { name: 'Anor', menu: buildMenu({ name: 'Qovurma lagʻmon' }) },
      { name: 'Lagman Uyi' },
      { name: 'Bodom' },
    );

    await enterSearchText('лагман');

    await expectCards(['Lagman Uyi', 'Anor']);
  });

  test('shows the matched dish with its price on the card', async () => {
    const menu = buildMenu({ name: 'Qovurma lagʻmon', priceUzs: 42_000 });
    const { enterSearchText } = await openHome({ name: 'Anor', menu });

    await enterSearchText('лагман');

    expect(await screen.findByRole('button', { name: /Anor/ })).toHaveTextContent(
      /Qovurma lagʻmon42\D+000\sso'm/,
    );
  });

  test('fetches further dish matches at the end of the list', async () => {
    const menu = buildMenu({ name: 'Norin' });
    const { enterSearchText, server } = await openHome(
      { name: 'Anor' },
      ...Array(51).fill({ menu }),
    );
    await enterSearchText('norin');
    await screen.findAllByText('Norin');

    await fireEventAsync(getList(), 'endReached');

    await waitFor(() => expect(server.findRequests('GET /restaurants')[1].query.cursor).toBe('50'));
  });

  describe('offline', () => {
    /** Both restaurants serve the dish, and only the menu of the favourite Bodom is stored. */
    async function searchOffline() {
      const menu = buildMenu({ name: 'Norin' });
      const { adapters, enterSearchText, server } = await openHome(
        { name: 'Anor', menu },
        { name: 'Bodom', menu },
      );
      await fireEventAsync.press(screen.getAllByLabelText('Add to favourites')[1]);
      await waitFor(() => expect(adapters.keyValueStore.entries.has('cacheIndex')).toBe(true));
      server.dropRequests();
      await enterSearchText('норин');
    }

    test('finds a dish in the stored menus', async () => {
      await searchOffline();

      await expectCards(['Bodom']);
    });

    test('says that only the stored menus were searched', async () => {
      await searchOffline();

      expect(await screen.findByText(/only in the menus on this phone/)).toBeVisible();
    });
  });
});
