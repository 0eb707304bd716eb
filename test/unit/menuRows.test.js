import { buildItem, buildSection } from '../../dev/fakeServer/builders';
import { buildMenuRows, createMenuFilter } from '../../utils/menuRows';

const filterMenu = createMenuFilter([
  buildSection({
    title: 'Xamirli',
    items: [buildItem({ name: 'Lagʻmon' }), buildItem({ name: 'Manti', description: 'Qovoqli' })],
  }),
  buildSection({ title: 'Salatlar' }),
  buildSection({ title: 'Kabob', items: [buildItem({ name: 'Qiyma' })] }),
]);

test.each([
  ['every section with items', null, ['Xamirli', 'Lagʻmon', 'Manti', 'Kabob', 'Qiyma']],
  ['a name in another script', 'лагман', ['Xamirli', 'Lagʻmon']],
  ['a description', 'qovoq', ['Xamirli', 'Manti']],
  ['a name together with its section', 'qiyma kabob', ['Kabob', 'Qiyma']],
  ['nothing for an unknown dish', 'sushi', []],
])('the menu search finds %s', (_name, query, expected) => {
  const rows = buildMenuRows(filterMenu(query));

  expect(rows.map((row) => row.item?.name ?? row.section.title)).toEqual(expected);
});
