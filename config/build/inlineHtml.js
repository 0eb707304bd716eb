const fs = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

const MIME_TYPES = {
  '.css': 'text/css',
  '.js': 'text/javascript',
  '.svg': 'image/svg+xml',
  '.woff2': 'font/woff2',
};

function readDataUri(specifier) {
  const filePath = require.resolve(specifier, { paths: [PROJECT_DIRECTORY] });
  const content = fs.readFileSync(filePath, 'base64');
  return `data:${MIME_TYPES[path.extname(specifier)]};base64,${content}`;
}

/**
 * Returns the source of a module that exports `html` as a string. Each `package:SPECIFIER` URL
 * becomes a data URI of the file that an import of SPECIFIER in the project's root would load.
 */
function createHtmlModule(html) {
  const page = html.replace(/package:([\w@./-]+)/g, (_url, specifier) => readDataUri(specifier));
  return `module.exports = ${JSON.stringify(page)};`;
}

module.exports = { createHtmlModule };
