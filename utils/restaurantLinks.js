const APP_LINK_PREFIX = /^piyola:\/\/+/i;
const RESTAURANT_PATH = /^\/r\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\/?$/i;
const TABLE_TOKEN = /^[A-Za-z\d]{8}$/;

/**
 * Reads `SERVER_URL/r/{restaurantId}?t={tableToken}`. Returns `null` for any other text. A missing
 * or malformed token gives `tableToken: null`.
 */
export function parseRestaurantLink(text, serverUrl) {
  if (!URL.canParse(text)) return null;
  const { origin, pathname, searchParams } = new URL(text);
  const pathMatch = RESTAURANT_PATH.exec(pathname);
  if (origin !== new URL(serverUrl).origin || !pathMatch) return null;

  const token = searchParams.get('t') ?? '';
  return {
    restaurantId: pathMatch[1].toLowerCase(),
    tableToken: TABLE_TOKEN.test(token) ? token : null,
  };
}

/** Like `parseRestaurantLink`, but also reads the `piyola://r/...` link of the web menu. */
export function parseAppLink(url, serverUrl) {
  return parseRestaurantLink(url.replace(APP_LINK_PREFIX, `${serverUrl}/`), serverUrl);
}

/** The link to share. It has no table token, and opens the app or the web menu. */
export function buildRestaurantLink(serverUrl, restaurantId) {
  return `${serverUrl}/r/${restaurantId}`;
}
