// Writes server/openapi.json from the handlers, then the app's API types and input limits from it.
// With --check, writes nothing and fails when one of those files is out of date.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { parseArgs } from 'node:util';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });

const documentText = execFileSync(
  'cargo',
  ['run', '--quiet', '--manifest-path', 'server/Cargo.toml', '--', 'print-openapi'],
  { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] },
);
const document = JSON.parse(documentText);
const contentsByPath = {
  'server/openapi.json': documentText,
  'services/api/schema.d.ts': COMMENT_HEADER + astToString(await generateTypes(document)),
  'constants/limits.json': `${JSON.stringify(document['x-limits'], null, 2)}\n`,
};

for (const [filePath, contents] of Object.entries(contentsByPath)) {
  if (!options.check) {
    fs.writeFileSync(filePath, contents);
  } else if (fs.readFileSync(filePath, 'utf8') !== contents) {
    console.error(`${filePath} is out of date. Run npm run generate:api.`);
    process.exitCode = 1;
  }
}
