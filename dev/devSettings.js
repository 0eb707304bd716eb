/**
 * What the launcher passes to the dev entry. The Chromium tests export the preview once and
 * override these values for each test's own server.
 */
export const devSettings = {
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL,
  tileServerUrl: process.env.EXPO_PUBLIC_TILE_SERVER_URL,
  demoTables: JSON.parse(process.env.EXPO_PUBLIC_DEMO_TABLES ?? '[]'),
  ...globalThis.piyolaDevSettings,
};
