import fs from 'node:fs';

/** The demo's accounts by name, each as `{email, password, role}`. */
export const TEST_LOGINS = JSON.parse(
  fs.readFileSync(new URL('../testLogins.json', import.meta.url), 'utf8'),
);
