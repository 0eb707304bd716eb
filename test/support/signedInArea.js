import { VALID_PASSWORD } from '../../dev/fakeServer/accountRoutes';
// The app loads these at sign-in, where Jest's transform of them would count toward a timeout.
import '../../navigation/curatorRoutes';
import '../../navigation/managerRoutes';
import { fillField, openTab, pressButton } from './interactions';

/** Opens the Dashboard or the Curator Queue of an app that was launched with a `role`. */
export async function openSignedInArea() {
  await openTab('Settings');
  await pressButton(/My restaurants|Curator queue/);
}

/** @param {'Profile' | 'Menu' | 'Questions' | 'Tables' | 'Feedback'} tileLabel */
export async function openRestaurantTile(restaurantName, tileLabel) {
  await openSignedInArea();
  await pressButton(`${tileLabel}: ${restaurantName}`);
}

/** Fills in and submits the open sign-in screen. */
export async function signIn(email, password = VALID_PASSWORD) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}
