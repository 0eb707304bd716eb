const fs = require('node:fs');
const path = require('node:path');

const MIME_TYPES = {
  '.css': 'text/css',
  '.js': 'text/javascript',
  '.svg': 'image/svg+xml',
  '.woff2': 'font/woff2',
};

function readDataUri(specifier) {
  const content = fs.readFileSync(require.resolve(specifier), 'base64');
  return `data:${MIME_TYPES[path.extname(specifier)]};base64,${content}`;
}

/**
 * Returns the source of a module that exports `html` as a string. Each `package:SPECIFIER` URL
 * becomes a data URI of that file in node_modules.
 */
function createHtmlModule(html) {
  const page = html.replace(/package:([\w@./-]+)/g, (_url, specifier) => readDataUri(specifier));
  return `module.exports = ${JSON.stringify(page)};`;
}

module.exports = { createHtmlModule };
