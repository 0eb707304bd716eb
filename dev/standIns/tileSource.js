import { devSettings } from '../devSettings';

const { tileServerUrl } = devSettings;

/** The local tile server, used on a phone too. Without one, the map is that of a keyless build. */
export const tileSource = tileServerUrl
  ? {
      logoUri: `${tileServerUrl}/logo.png`,
      websiteUrl: tileServerUrl,
      getLayer: () => ({ id: 'sketch', urlTemplate: `${tileServerUrl}/{z}/{x}/{y}.png` }),
    }
  : null;
