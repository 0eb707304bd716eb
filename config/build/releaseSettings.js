const fs = require('node:fs');
const path = require('node:path');

function readServerHost({ EXPO_PUBLIC_SERVER_URL: serverUrl = '' }) {
  const url = URL.canParse(serverUrl) ? new URL(serverUrl) : null;
  // Both platforms fetch the app link files from port 443, so the origin has no port either.
  if (url?.href !== `https://${url?.hostname}/`) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must be an https origin without a port or path, such as https://piyola.example, but is "${serverUrl}". See docs/releasing.md.`,
    );
  }
  return url.hostname;
}

function readYandexTiles({ YANDEX_TILES_API_KEY: apiKey, YANDEX_LOGO_PATH: logoPath = '' }) {
  if (!apiKey) return undefined;
  if (path.extname(logoPath).toLowerCase() !== '.png') {
    throw new Error(
      `YANDEX_LOGO_PATH must name a PNG file when YANDEX_TILES_API_KEY is set, but is "${logoPath}".`,
    );
  }
  // Gradle and Xcode evaluate the config from their own directories.
  const logo = fs.readFileSync(path.resolve(__dirname, '../..', logoPath), 'base64');
  return { apiKey: apiKey.trim(), logoUri: `data:image/png;base64,${logo}` };
}

/** Reads a build's settings from `environment`. Throws when one is missing or invalid. */
function readReleaseSettings(environment) {
  return { serverHost: readServerHost(environment), yandexTiles: readYandexTiles(environment) };
}

module.exports = { readReleaseSettings };
