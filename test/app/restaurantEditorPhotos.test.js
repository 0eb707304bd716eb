import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../support/interactions';
import { openRestaurantEditor, saveRestaurant } from '../support/restaurantEditor';

const UPLOAD_ROUTE = 'POST /manager/photos';

const openPhotos = (photoCount) =>
  openRestaurantEditor('Photos', {
    photos: Array.from({ length: photoCount }, () => randomUUID()),
  });

const findPhoto = (number) => screen.findByRole('button', { name: `Photo ${number}` });

test('the resized copies are uploaded in the order picked', async () => {
  const { adapters, server } = await openPhotos(0);
  adapters.photoPicker.pickPhotos.mockResolvedValue(['hall.heic', 'osh.png']);

  await pressButton('Add photos');
  await findPhoto(2);

  const bodies = server.findRequests(UPLOAD_ROUTE).map(({ body }) => String(body));
  expect(bodies).toEqual(['hall.heic.jpg', 'osh.png.jpg']);
});

test('an uploaded photo is saved after the stored ones', async () => {
  const { restaurant, server } = await openPhotos(1);
  const [storedId] = restaurant.photos;

  await pressButton('Add photos');
  await findPhoto(2);
  await saveRestaurant();

  const [{ response }] = server.findRequests(UPLOAD_ROUTE);
  expect(restaurant.photos).toEqual([storedId, response.body.id]);
});

test('the picker offers only the remaining slots', async () => {
  const { adapters } = await openPhotos(7);

  await pressButton('Add photos');

  expect(adapters.photoPicker.pickPhotos).toHaveBeenCalledWith(3);
});

test('no photo can be added after the tenth', async () => {
  await openPhotos(10);

  expect(screen.getByText('10 of 10')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
});

test('saving during an upload returns to its progress', async () => {
  const { server } = await openPhotos(0);
  server.delayRequests(UPLOAD_ROUTE);
  await pressButton('Add photos');
  await pressControl('tab', 'About');

  await pressButton('Save');

  expect(await screen.findByText(/Some photos are not uploaded yet/)).toBeVisible();
  expect(screen.getByRole('progressbar', { name: 'Uploading the photo' })).toBeVisible();
});

test('a cancelled upload is not saved', async () => {
  const { restaurant, server } = await openPhotos(0);
  const endFault = server.delayRequests(UPLOAD_ROUTE);
  await pressButton('Add photos');

  await pressButton('Cancel upload');
  endFault();
  await saveRestaurant();

  expect(restaurant.photos).toEqual([]);
});

test('an upload that failed offline can be retried', async () => {
  const { server } = await openPhotos(0);
  const endFault = server.dropRequests(UPLOAD_ROUTE);
  await pressButton('Add photos');
  await screen.findByText(/The server cannot be reached/);
  endFault();

  await pressButton('Retry');

  expect(await findPhoto(1)).toBeVisible();
});

describe('a file that cannot be decoded', () => {
  async function pickCorruptAndValidFile() {
    const { adapters } = await openPhotos(0);
    adapters.photoPicker.pickPhotos.mockResolvedValue(['corrupt.jpg', 'osh.jpg']);
    adapters.photoPicker.resizePhoto.mockRejectedValueOnce(new Error('Could not load the image'));
    await pressButton('Add photos');
  }

  test('is reported', async () => {
    await pickCorruptAndValidFile();

    await findPhoto(1);
    expect(screen.getByText('Choose a JPEG, PNG or WebP photo.')).toBeVisible();
  });

  test('does not stop the upload of the next one', async () => {
    await pickCorruptAndValidFile();

    expect(await findPhoto(1)).toBeVisible();
  });
});

test.each([
  ['Photo 3', 'Make it the cover', [2, 0, 1]],
  ['Photo 3', 'Move earlier', [0, 2, 1]],
  ['Photo 1', 'Move later', [1, 0, 2]],
  ['Photo 2', 'Remove photo', [0, 2]],
])('%s, "%s" saves the order %j', async (photoName, actionName, expectedIndexes) => {
  const { restaurant } = await openPhotos(3);
  const expectedIds = expectedIndexes.map((index) => restaurant.photos[index]);

  await pressButton(photoName);
  await pressButton(actionName);
  await saveRestaurant();

  expect(restaurant.photos).toEqual(expectedIds);
});

test('a photo that the server no longer has is named', async () => {
  const { restaurant, server } = await openPhotos(2);
  server.failRequests(`PUT /manager/restaurants/${restaurant.id}`, {
    status: 422,
    code: 'validation_failed',
    errors: [{ field: 'photos[1]', code: 'unknown' }],
  });

  await pressButton('Save');

  expect(await screen.findByText(/Photo 2 is no longer on the server/)).toBeVisible();
});
