import document from '../../server/openapi.json';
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

test('the preview lists invalid rows first', () => {
  const rows = buildPreviewRows({
    sections: [{ items: [{ action: 'add' }] }],
    errors: [{ row: 9 }],
  });

  expect(rows.map(({ type }) => type)).toEqual(['errorTitle', 'error', 'sectionTitle', 'item']);
});

test('the preview omits unchanged sections', () => {
  const sections = [{ items: [{ action: 'unchanged' }] }, { items: [{ action: 'add' }] }];

  const rows = buildPreviewRows({ sections, errors: [] });

  expect(rows.map(({ type }) => type)).toEqual(['sectionTitle', 'item']);
});
