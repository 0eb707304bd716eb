import { buildRestaurant } from '../../dev/fakeServer/builders';
import { findFirstStep, findNextTask, needsReapproval } from '../../utils/restaurantSetup';

test.each([
  [
    { status: 'draft', categoryId: null, lat: null },
    { name: 'categoryId', step: 'about' },
  ],
  [
    { status: 'draft', lat: null },
    { name: 'lat', step: 'address' },
  ],
  [
    { status: 'draft', hours: null },
    { name: 'hours', step: 'hours' },
  ],
  [
    { status: 'draft', photos: [] },
    { name: 'photos', step: 'photos' },
  ],
  [{ status: 'draft', itemCount: 0 }, { name: 'menu' }],
  [{ status: 'draft', tableCount: 0 }, null],
  [{ status: 'pending', tableCount: 0 }, { name: 'tables' }],
  [{ status: 'approved', photos: [] }, null],
  [{ status: 'hidden', itemCount: 0 }, null],
])('the next task of %j is %j', (overrides, expected) => {
  const restaurant = buildRestaurant({ photos: ['id'], itemCount: 1, tableCount: 1, ...overrides });

  expect(findNextTask(restaurant)).toEqual(expected);
});

test.each([
  [['lat', 'phone'], 'about'],
  [['hours.mon'], 'hours'],
  [['photos[2]'], 'photos'],
  [['restaurants'], undefined],
])('the first step of %j is %j', (fieldPaths, expected) => {
  expect(findFirstStep(fieldPaths)).toBe(expected);
});

test.each([
  ['approved', { name: 'Yangi nom' }, true],
  ['approved', { address: 'Navoiy 1' }, true],
  ['approved', { district: 'Olmazor' }, false],
  ['hidden', { name: 'Yangi nom' }, false],
])('needsReapproval of status %s and change %j is %j', (status, change, expected) => {
  const restaurant = buildRestaurant({ status });

  expect(needsReapproval(restaurant, { ...restaurant, ...change })).toBe(expected);
});
