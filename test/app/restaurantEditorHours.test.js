import { screen } from '@testing-library/react-native';
import { buildDailyHours, buildHours } from '../../dev/fakeServer/builders';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { openRestaurantEditor, saveRestaurant } from '../support/restaurantEditor';

const openHours = (intervalsByDay) =>
  openRestaurantEditor('Hours', { hours: intervalsByDay && buildHours(intervalsByDay) });

async function pickTime(buttonName, time) {
  await pressButton(buttonName);
  await fillField('Time', time);
}

test.each([
  ['Set opening hours', null, buildDailyHours('09:00-23:00')],
  ['Open 24 hours every day', null, buildDailyHours('00:00-00:00')],
  ['Leave hours unknown', { mon: ['10:00-22:00'] }, null],
  ['Copy Tuesday to every day', { tue: ['10:00-22:00'] }, buildDailyHours('10:00-22:00')],
  [
    'Friday: remove the second interval',
    { fri: ['11:00-15:00', '18:00-23:00'] },
    buildHours({ fri: ['11:00-15:00'] }),
  ],
])('"%s" changes the saved hours', async (buttonName, intervalsByDay, expectedHours) => {
  const { restaurant } = await openHours(intervalsByDay);

  await pressButton(buttonName);
  await saveRestaurant();

  expect(restaurant.hours).toEqual(expectedHours);
});

test('a second interval can run past midnight', async () => {
  const { restaurant } = await openHours({ fri: ['11:00-15:00'] });

  await pressButton('Friday: add a second interval');
  await pickTime('Friday, second interval: closes at 23:00', '02:00');
  await saveRestaurant();

  expect(restaurant.hours).toEqual(buildHours({ fri: ['11:00-15:00', '18:00-02:00'] }));
});

test.each([
  ['18:00-02:00', 'Closes on Monday at 02:00'],
  ['08:00-08:00', 'Open 24 hours'],
])('Sunday %s is explained as "%s"', async (interval, expectedNote) => {
  await openHours({ sun: [interval] });

  expect(screen.getByText(expectedNote)).toBeVisible();
});

test('a day that is switched off is closed', async () => {
  const { restaurant } = await openHours({ mon: ['10:00-22:00'], tue: ['10:00-22:00'] });

  await pressControl('switch', 'Tuesday');
  await saveRestaurant();

  expect(restaurant.hours).toEqual(buildHours({ mon: ['10:00-22:00'] }));
});

test('a day that is switched on starts with the hours of the first open day', async () => {
  await openHours({ mon: ['10:00-22:00'] });

  await pressControl('switch', 'Sunday');

  expect(await screen.findByRole('button', { name: 'Sunday: opens at 10:00' })).toBeVisible();
});

test('overlapping intervals stop the save and are marked', async () => {
  await openHours({ fri: ['11:00-15:00', '18:00-23:00'] });
  await pickTime('Friday: closes at 15:00', '19:00');
  await pressControl('tab', 'About');

  await pressButton('Save');

  expect(await screen.findByText('These times overlap')).toBeVisible();
});
