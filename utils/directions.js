/**
 * Returns the two map apps with their links. A link carries the destination only.
 * @param {'android' | 'ios'} platform
 */
export function listDirectionLinks({ lat, lng }, platform) {
  const destination = `${lat},${lng}`;
  return [
    {
      provider: 'yandex',
      appUrl: `yandexmaps://maps.yandex.ru/?rtext=~${destination}&rtt=auto`,
      webUrl: `https://yandex.uz/maps/?rtext=~${destination}&rtt=auto`,
    },
    {
      provider: 'google',
      appUrl:
        platform === 'ios'
          ? `comgooglemaps://?daddr=${destination}`
          : `google.navigation:q=${destination}`,
      webUrl: `https://www.google.com/maps/dir/?api=1&destination=${destination}`,
    },
  ];
}
