import Supercluster from 'supercluster';
import { MAX_ZOOM, TILE_SIZE } from '../constants/map';
import { fitCamera } from './mapGeometry';

/** With the user's own position, the map draws at most 150 markers. */
const MAX_CLUSTER_COUNT = 149;
const CLUSTER_RADIUS_PIXELS = 60;
const EXPANDED_CLUSTER_PIXELS = 240;
/** MapKit reports a requested zoom of 14 as, for example, 13.998. */
const ZOOM_TOLERANCE = 0.05;

/**
 * @typedef {object} Cluster One restaurant, or several that would overlap on screen.
 * @property {string} id The restaurant's id when `count` is 1.
 * @property {{lat: number, lng: number}} position
 * @property {number} count
 * @property {() => object[]} listRestaurants
 */

const getZoomLevel = (zoom) => Math.min(Math.floor(zoom + ZOOM_TOLERANCE), MAX_ZOOM);

/** Returns `findClusters(viewport)`, which lists the clusters inside the viewport. */
export function createClusterFinder(restaurants) {
  const points = restaurants.map((restaurant) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [restaurant.lng, restaurant.lat] },
    properties: restaurant,
  }));
  // Indexing all zoom levels at once takes several times as long, and most are never viewed.
  const indexesByLevel = [];

  function listClusters({ west, south, east, north }, level) {
    const options = {
      minZoom: level,
      maxZoom: level,
      radius: CLUSTER_RADIUS_PIXELS,
      extent: TILE_SIZE,
    };
    indexesByLevel[level] ??= new Supercluster(options).load(points);
    const index = indexesByLevel[level];

    return index.getClusters([west, south, east, north], level).map(({ geometry, properties }) => {
      if (!properties.cluster) {
        const { id, lat, lng } = properties;
        return { id, position: { lat, lng }, count: 1, listRestaurants: () => [properties] };
      }
      const [lng, lat] = geometry.coordinates;
      return {
        id: `cluster-${properties.cluster_id}`,
        position: { lat, lng },
        count: properties.point_count,
        listRestaurants: () =>
          index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties),
      };
    });
  }

  return function findClusters({ bounds, zoom }) {
    const level = getZoomLevel(zoom);
    const clusters = listClusters(bounds, level);
    return clusters.length > MAX_CLUSTER_COUNT
      ? findClusters({ bounds, zoom: level - 1 })
      : clusters;
  };
}

/** Returns the camera that splits a cluster's `restaurants`, or `null` when no zoom level can. */
export function findExpansionCamera(restaurants, currentZoom) {
  const { center, zoom } = fitCamera(restaurants, EXPANDED_CLUSTER_PIXELS);
  const expansionZoom = Math.max(zoom, getZoomLevel(currentZoom) + 1);
  return expansionZoom > MAX_ZOOM ? null : { center, zoom: expansionZoom };
}
