import { useDeferredValue, useMemo, useState } from 'react';
import { useAdapters } from '../../context/RuntimeContext';
import { useCatalogStore, useLocationStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { formatRating } from '../../utils/format';
import { createClusterFinder, findExpansionCamera } from '../../utils/mapClusters';

const NO_SELECTION = { markerId: null, restaurantIds: [] };
/** The share of the map's height that the mini-card and the buttons above it can cover. */
const MINI_CARD_HEIGHT_RATIO = 0.4;

function isUnderMiniCard({ lat }, { south, north }) {
  return lat < south + MINI_CARD_HEIGHT_RATIO * (north - south);
}

function describeCluster(t, categories, { count, listRestaurants }) {
  if (count > 1) {
    return { kind: 'cluster', name: t('map.placeCount', { count }), label: String(count) };
  }
  const [{ name, categoryId, ratingAvg }] = listRestaurants();
  return {
    kind: 'restaurant',
    name,
    label: ratingAvg === null ? '' : formatRating(ratingAvg),
    icon: categories.find(({ id }) => id === categoryId)?.icon,
  };
}

/** The markers inside `viewport`, and the restaurants of the selected marker. */
export function useMapMarkers(viewport, moveCamera) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  // During the first sync the list changes with every page; only the latest one is indexed.
  const restaurants = useDeferredValue(useCatalogStore((catalog) => catalog.restaurants));
  const restaurantsById = useCatalogStore((catalog) => catalog.restaurantsById);
  const categories = useCatalogStore((catalog) => catalog.categories);
  const userPosition = useLocationStore((location) => location.position);
  const [selection, setSelection] = useState(NO_SELECTION);

  const findClusters = useMemo(() => createClusterFinder(restaurants), [restaurants]);
  const clusters = useMemo(
    () => (viewport ? findClusters(viewport) : []),
    [findClusters, viewport],
  );

  const markers = useMemo(() => {
    const clusterMarkers = clusters.map((cluster) => ({
      id: cluster.id,
      position: cluster.position,
      isSelected: cluster.id === selection.markerId,
      ...describeCluster(t, categories, cluster),
    }));
    const userMarker = {
      id: 'user',
      kind: 'user',
      position: userPosition,
      name: t('map.userPosition'),
    };
    return userPosition ? [userMarker, ...clusterMarkers] : clusterMarkers;
  }, [categories, clusters, selection, t, userPosition]);

  function pressMarker(markerId) {
    const cluster = clusters.find(({ id }) => id === markerId);
    // The WebView can report a press on a marker that has just been removed.
    if (!cluster) return;
    haptics.signalSelection();
    const members = cluster.listRestaurants();
    const expansionCamera = findExpansionCamera(members, viewport.zoom);
    if (expansionCamera) {
      setSelection(NO_SELECTION);
      moveCamera(expansionCamera);
      return;
    }
    setSelection({ markerId, restaurantIds: members.map(({ id }) => id) });
    if (isUnderMiniCard(cluster.position, viewport.bounds))
      moveCamera({ center: cluster.position, zoom: viewport.zoom });
  }

  return {
    markers,
    isAreaEmpty: viewport !== null && clusters.length === 0,
    selectedRestaurants: selection.restaurantIds.flatMap((id) => restaurantsById.get(id) ?? []),
    pressMarker,
    clearSelection: () => setSelection(NO_SELECTION),
  };
}
