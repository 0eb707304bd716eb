import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../support/interactions';
import { createTableLinkApp, DISH_NAME, TABLE_TOKEN } from '../support/tableLinks';

describe('an app link', () => {
  async function expectMenuWithTable() {
    expect(await screen.findByText(DISH_NAME)).toBeVisible();
    expect(screen.getByText('Table attached')).toBeVisible();
  }

  test('opens the menu from a cold start', async () => {
    const { adapters, launch, tableUrl } = await createTableLinkApp();
    adapters.appLinks.getInitialUrl.mockResolvedValue(tableUrl);

    await launch();

    await expectMenuWithTable();
  });

  test('opens the menu in the running app', async () => {
    const { adapters, launch, tableUrl } = await createTableLinkApp();
    await launch();

    await act(async () => adapters.appLinks.emitUrl(tableUrl));

    await expectMenuWithTable();
  });

  test('may use the piyola scheme', async () => {
    const { adapters, launch, restaurantId } = await createTableLinkApp();
    await launch();

    await act(async () => adapters.appLinks.emitUrl(`piyola://r/${restaurantId}?t=${TABLE_TOKEN}`));

    await expectMenuWithTable();
  });

  test('waits for the end of onboarding', async () => {
    const { adapters, launch, tableUrl } = await createTableLinkApp({ settings: null });
    adapters.appLinks.getInitialUrl.mockResolvedValue(tableUrl);
    await launch();

    await pressButton('Continue');

    await expectMenuWithTable();
  });

  test('returns an open restaurant to its menu', async () => {
    const { adapters, launch, tableUrl } = await createTableLinkApp();
    adapters.appLinks.getInitialUrl.mockResolvedValue(tableUrl);
    await launch();
    await screen.findByText(DISH_NAME);
    await openTab('Reviews');

    await act(async () => adapters.appLinks.emitUrl(tableUrl));

    await expectMenuWithTable();
  });

  test('leaves the main tabs to go back to', async () => {
    const { adapters, launch, tableUrl } = await createTableLinkApp();
    adapters.appLinks.getInitialUrl.mockResolvedValue(tableUrl);
    await launch();
    await screen.findByText(DISH_NAME);

    await pressButton('Back');

    expect(await screen.findByText('Where to eat in')).toBeVisible();
  });

  test('says when its restaurant is unknown', async () => {
    const { adapters, launch } = await createTableLinkApp();
    adapters.appLinks.getInitialUrl.mockResolvedValue(`piyola://r/${randomUUID()}`);

    await launch();

    expect(await screen.findByText('Restaurant not found')).toBeVisible();
  });
});
