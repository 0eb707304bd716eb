const path = require('node:path');
const { createMetroConfig } = require('../config/build/metro');

module.exports = { ...createMetroConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
