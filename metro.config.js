const { createMetroConfig } = require('./config/build/metro');

module.exports = createMetroConfig(__dirname);
