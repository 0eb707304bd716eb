import which from 'which';

export const findChromium = () => process.env.CHROMIUM_PATH ?? which.sync('chromium');
