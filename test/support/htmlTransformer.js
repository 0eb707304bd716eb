const { createHtmlModule } = require('../../config/build/inlineHtml');

module.exports = { process: (html) => ({ code: createHtmlModule(html) }) };
