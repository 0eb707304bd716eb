import { parseAppLink, parseRestaurantLink } from '../../utils/restaurantLinks';

const SERVER_URL = 'https://piyola.example';
const ID = '532237bd-3030-499c-a6d4-dc83568b44a3';
const TABLE_LINK = { restaurantId: ID, tableToken: '3tZyUsxZ' };

test.each([
  `https://piyola.example/r/${ID}?t=3tZyUsxZ`,
  `https://piyola.example/r/${ID}/?t=3tZyUsxZ`,
  `HTTPS://Piyola.Example:443/r/${ID.toUpperCase()}?t=3tZyUsxZ`,
  ` https://piyola.example/r/${ID}?lang=ru&t=3tZyUsxZ#menu\n`,
])('%j names the restaurant and the table', (text) => {
  expect(parseRestaurantLink(text, SERVER_URL)).toEqual(TABLE_LINK);
});

test.each(['', '?t=', '?t=short', '?t=3tZy%00sxZ'])('the query "%s" attaches no table', (query) => {
  expect(parseRestaurantLink(`${SERVER_URL}/r/${ID}${query}`, SERVER_URL)).toEqual({
    restaurantId: ID,
    tableToken: null,
  });
});

test.each([
  '',
  'WIFI:S:Choyxona;T:WPA;P:12345678;;',
  `/r/${ID}`,
  `http://piyola.example/r/${ID}`,
  `https://other.example/r/${ID}`,
  `https://piyola.example.other.example/r/${ID}`,
  `https://piyola.example@other.example/r/${ID}`,
  `https://piyola.example:8443/r/${ID}`,
  `https://piyola.example/r/${ID}/reviews`,
  'https://piyola.example/r/..%2Fmanager',
  `piyola://r/${ID}`,
])('the code %j is not a restaurant code', (text) => {
  expect(parseRestaurantLink(text, SERVER_URL)).toBeNull();
});

test.each(['piyola://', 'piyola:///', `${SERVER_URL}/`])(
  'an app link may start with %s',
  (prefix) => {
    expect(parseAppLink(`${prefix}r/${ID}?t=3tZyUsxZ`, SERVER_URL)).toEqual(TABLE_LINK);
  },
);
