import { checkRange, listNewLabels, suggestRangeStart } from '../../utils/tableLabels';

const buildRange = (overrides) => ({ prefix: 'T', first: '1', last: '3', ...overrides });

test.each([
  [{}, ['T1', 'T2', 'T3']],
  [{ prefix: '' }, ['1', '2', '3']],
  [{ prefix: ' Зал ', first: ' 3 ' }, ['Зал 3']],
  [{ first: '09', last: '10' }, ['T09', 'T10']],
])('the range %j gives %j', (overrides, expectedLabels) => {
  expect(listNewLabels(buildRange(overrides), [])).toEqual(expectedLabels);
});

test('a range skips the labels in use', () => {
  expect(listNewLabels(buildRange(), ['T2'])).toEqual(['T1', 'T3']);
});

test.each([
  [[], { prefix: 'T', first: '1' }],
  [['T12', 'T3', 'Bar'], { prefix: 'T', first: '13' }],
  [['T40', 'Ayvon 01'], { prefix: 'Ayvon ', first: '02' }],
])('after %j the numbering continues at %j', (labels, expectedStart) => {
  expect(suggestRangeStart(labels)).toEqual(expectedStart);
});

test.each([
  [{ last: '500' }, {}],
  [{ last: '' }, { last: { code: 'required' } }],
  [{ first: '1.5' }, { first: { code: 'invalid_table_number' } }],
  [{ first: '5' }, { last: { code: 'too_small', limit: 5 } }],
  [{ last: '999999' }, { last: { code: 'too_many', limit: 500 } }],
  [{ prefix: 'x'.repeat(19), last: '10' }, { prefix: { code: 'too_long', limit: 18 } }],
])('the range %j has the violations %j', (overrides, expectedViolations) => {
  expect(checkRange(buildRange(overrides), [])).toEqual(expectedViolations);
});

test('existing tables count toward the limit', () => {
  expect(checkRange(buildRange({ last: '500' }), ['Bar']).last.code).toBe('too_many');
});

test('a range with no new label is refused', () => {
  expect(checkRange(buildRange(), ['T1', 'T2', 'T3']).last.code).toBe('range_in_use');
});
