import { buildHours, buildRestaurant } from '../../dev/fakeServer/builders';
import {
  buildFormValues,
  buildProfile,
  listViolations,
  parsePhone,
  parseServiceCharge,
} from '../../utils/restaurantForm';
import { EDITOR_STEPS } from '../../utils/restaurantSetup';

test.each([
  '901234567',
  '90 123 45 67',
  '(90) 123-45-67',
  '+998 90 123 45 67',
  '998901234567',
  '8 90 123 45 67',
  '(0 90) 123 45 67',
  '00998 90 123 45 67',
  'Тел: +998 90 123 45 67',
  '\u202A+998\u00A090\u2011123\u201145\u201167\u202C',
])('parsePhone normalises %j', (text) => {
  expect(parsePhone(text)).toBe('+998901234567');
});

test('parsePhone keeps a local number that starts like the country code', () => {
  expect(parsePhone('99 812 34 56')).toBe('+998998123456');
});

test.each(['90 123 45', '+7 901 234 56 78', '+998 12 34 56', '88 123 45 678', '901234567 ext'])(
  'parsePhone rejects %j',
  (text) => {
    expect(parsePhone(text)).toBeNull();
  },
);

test.each([
  ['0', 0],
  [' 12 % ', 12],
  ['15,0', 15],
  ['30', 30],
  ['31', null],
  ['12,5', null],
  ['-5', null],
])('parseServiceCharge reads %j as %j', (text, expected) => {
  expect(parseServiceCharge(text)).toBe(expected);
});

test('an unedited form gives back the stored profile', () => {
  const restaurant = buildRestaurant({ phone: '+998901234567', serviceChargePercent: 0 });

  expect(restaurant).toMatchObject(buildProfile(buildFormValues(restaurant)));
});

test('a draft needs only a name', () => {
  expect(listViolations(buildFormValues(), [])).toEqual([{ field: 'name', code: 'required' }]);
});

test('a submission needs the category, the address and the pin', () => {
  const values = buildFormValues({ name: 'Anhor', district: '  ' });

  expect(listViolations(values, EDITOR_STEPS).map(({ field }) => field)).toEqual([
    'categoryId',
    'cityId',
    'district',
    'address',
    'lat',
  ]);
});

test('overlapping hours are a violation even in a draft', () => {
  const hours = buildHours({ fri: ['10:00-16:00', '15:00-22:00'] });

  expect(listViolations(buildFormValues({ name: 'Anhor', hours }), [])).toEqual([
    { field: 'hours', code: 'overlapping' },
  ]);
});
