const { version } = require('../package.json');

module.exports = {
  name: 'Piyola',
  slug: 'piyola',
  scheme: 'piyola',
  version,
  platforms: ['android', 'ios', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { favicon: '../assets/icon.png' },
};
