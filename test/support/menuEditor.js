import { buildItem, buildSection } from '../../dev/fakeServer/builders';
import { prepareManagerScreen } from './managerScreen';

const buildDefaultMenu = () => [
  buildSection({ items: [buildItem(), buildItem({ name: 'Choyxona oshi' })] }),
  buildSection({ title: 'Choy', items: [buildItem({ name: 'Koʻk choy', priceUzs: 5000 })] }),
];

export const prepareMenuEditor = ({ menu = buildDefaultMenu() } = {}) =>
  prepareManagerScreen('Menu', { status: 'draft', menu });

export async function launchMenuEditor(options) {
  const app = await prepareMenuEditor(options);
  await app.openScreen();
  return app;
}

export const listStoredNames = ({ menu }) => menu.map(({ items }) => items.map(({ name }) => name));
