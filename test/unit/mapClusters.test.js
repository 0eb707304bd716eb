import * as fc from 'fast-check';
import { MAX_ZOOM, MIN_ZOOM } from '../../constants/map';
import { createClusterFinder, findExpansionCamera } from '../../utils/mapClusters';

const COUNTRY_BOUNDS = { west: 55, south: 37, east: 74, north: 46 };

/** Builds a square grid of restaurants in Tashkent, about 200 m apart. */
function buildGrid(sideCount) {
  return Array.from({ length: sideCount ** 2 }, (_, index) => ({
    id: `restaurant-${index}`,
    lat: 41.25 + 0.002 * Math.floor(index / sideCount),
    lng: 69.2 + 0.002 * (index % sideCount),
  }));
}

describe('with 2,500 restaurants in view, at any zoom', () => {
  const findClusters = createClusterFinder(buildGrid(50));
  const clusterLists = fc
    .double({ min: MIN_ZOOM, max: MAX_ZOOM + 2, noNaN: true })
    .map((zoom) => findClusters({ bounds: COUNTRY_BOUNDS, zoom }));
  const assertProperty = (predicate) =>
    fc.assert(fc.property(clusterLists, predicate), { seed: 1, numRuns: 30 });

  test('there are fewer than 150 clusters', () => {
    assertProperty((clusters) => {
      expect(clusters.length).toBeLessThan(150);
    });
  });

  test('every restaurant is in a cluster', () => {
    assertProperty((clusters) => {
      expect(new Set(clusters.flatMap((cluster) => cluster.listRestaurants())).size).toBe(2500);
    });
  });
});

test('restaurants at the same coordinates stay one cluster beyond the highest zoom', () => {
  const findClusters = createClusterFinder(['a', 'b'].map((id) => ({ id, lat: 41, lng: 69 })));

  expect(findClusters({ bounds: COUNTRY_BOUNDS, zoom: 21 })).toMatchObject([{ count: 2 }]);
});

test('the expansion camera separates the restaurants of a cluster', () => {
  const restaurants = buildGrid(2);

  const { zoom } = findExpansionCamera(restaurants, 5);

  expect(createClusterFinder(restaurants)({ bounds: COUNTRY_BOUNDS, zoom })).toHaveLength(4);
});

test('restaurants a few metres apart have no expansion camera', () => {
  const neighbours = [
    { lat: 41, lng: 69 },
    { lat: 41.00005, lng: 69 },
  ];

  expect(findExpansionCamera(neighbours, 12)).toBeNull();
});
