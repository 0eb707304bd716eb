/** @param {'small' | 'medium' | 'large'} size At most 320, 800 or 1600 px on the long side. */
export function getPhotoUrl(serverUrl, photoId, size) {
  return `${serverUrl}/photos/${photoId}/${size}.jpg`;
}
