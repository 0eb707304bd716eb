const svgTransformer = require('react-native-svg-transformer/expo');
const { createHtmlModule } = require('./inlineHtml');

/** Expo's Babel transformer, extended to import SVG as components and HTML as strings. */
function transform(input) {
  const src = input.filename.endsWith('.html') ? createHtmlModule(input.src) : input.src;
  return svgTransformer.transform({ ...input, src });
}

module.exports = { transform };
