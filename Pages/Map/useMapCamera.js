import { useState } from 'react';
import { CITY_ZOOM, DISTRICT_ZOOM, TASHKENT_CENTER } from '../../constants/map';
import { usePermissionCheck } from '../../hooks/usePermissionCheck';
import { useLocationStore } from '../../hooks/useStores';

/** Shows the district around `position`, or Tashkent without one. */
function createCamera(position) {
  return position
    ? { center: { lat: position.lat, lng: position.lng }, zoom: DISTRICT_ZOOM }
    : { center: TASHKENT_CENTER, zoom: CITY_ZOOM };
}

/** Asks for the location, and centres the map on the first position that the phone gives. */
export function useMapCamera() {
  const { position, updatePosition } = useLocationStore();
  const [camera, setCamera] = useState(() => createCamera(null));
  const [hasCenteredOnUser, setHasCenteredOnUser] = useState(false);
  const centerOn = (target) => setCamera(createCamera(target));

  usePermissionCheck(updatePosition);

  if (position && !hasCenteredOnUser) {
    setHasCenteredOnUser(true);
    centerOn(position);
  }

  async function centerOnUser() {
    // A new fix can take seconds, so the known position is shown first.
    if (position) centerOn(position);
    centerOn((await updatePosition()).position);
  }

  return { camera, moveCamera: setCamera, centerOn, centerOnUser };
}
