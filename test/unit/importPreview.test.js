import document from '../../server/openapi.json';
import { buildFileName } from '../../utils/fileNames';
import { buildPreviewRows, describeFileError, describeRowError } from '../../utils/importPreview';
import { createTranslator } from '../../utils/translation';

const { t } = createTranslator('ru');

test.each(document.components.schemas.ImportErrorCode.enum)(
  'the row error %s has a message of its own',
  (code) => {
    const message = describeRowError(t, { field: 'price', code, limit: 5 });

    expect(message).not.toBe(t('errors.field.invalid'));
  },
);

test('a file that exceeds a count names what it counts', () => {
  const error = { fieldErrors: [{ field: 'sections', code: 'too_many', limit: 100 }] };

  expect(describeFileError(t, error)).toBe('В меню стало бы больше 100 разделов.');
});

test('the preview lists invalid rows first and leaves unchanged sections out', () => {
  const sections = [{ items: [{ action: 'unchanged' }] }, { items: [{ action: 'add' }] }];

  const rows = buildPreviewRows({ sections, errors: [{ row: 9 }] });

  expect(rows.map(({ type }) => type)).toEqual(['errorTitle', 'error', 'sectionTitle', 'item']);
});

test.each([
  ['Menu "Osh 24/7" #1', 'Menu Osh 24 7 1.xlsx'],
  ['Меню Bogʻ ', 'Меню Bogʻ.xlsx'],
  ['я'.repeat(200), `${'я'.repeat(60)}.xlsx`],
])('an export titled %s has a valid file name', (title, expected) => {
  expect(buildFileName(title, 'xlsx')).toBe(expected);
});
