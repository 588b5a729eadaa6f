import { toLngLat, toPoint, type LngLat, type Point } from '@carpool/rules/geo';
import Supercluster from 'supercluster';
import { clampZoom, MIN_ZOOM, pointAt, type Size, type Viewport } from './viewport';

interface Cluster extends Point {
  id: number;
  count: number;
  /** The zoom at which it comes apart. */
  opensAtZoom: number;
}

export interface ClusterIndex {
  spots: readonly Point[];
  /** What to draw in and just around a viewport. `singles` are positions in `spots`. */
  around(viewport: Viewport, size: Size): { singles: number[]; clusters: Cluster[] };
}

/** About the width of a pin, so that two seldom cover each other. */
const RADIUS = 40;
/** Two pins side by side say more than the figure 2. */
const MIN_COUNT = 3;
/** Closer than this, neighbours on one street are shown apart. */
const LAST_CLUSTERED_ZOOM = 16;

const sameSpots = (a: readonly Point[], b: readonly Point[]): boolean =>
  a.length === b.length && a.every(({ lat, lng }, i) => lat === b[i]?.lat && lng === b[i].lng);

/** Indexing is slow on a cheap phone, so `previous` is kept when pins have only changed colour. */
export function indexClusters(spots: readonly Point[], previous?: ClusterIndex): ClusterIndex {
  if (previous && sameSpots(spots, previous.spots)) return previous;
  const options = {
    radius: RADIUS,
    minPoints: MIN_COUNT,
    minZoom: MIN_ZOOM,
    maxZoom: LAST_CLUSTERED_ZOOM,
  };
  const index = new Supercluster<{ single: number }, object>(options).load(
    spots.map((spot, single) => ({
      type: 'Feature',
      properties: { single },
      geometry: { type: 'Point', coordinates: toLngLat(spot) },
    })),
  );

  return {
    spots,
    around(viewport, { width, height }) {
      const corner = (side: number): LngLat =>
        toLngLat(pointAt({ x: side * width, y: -side * height }, { ...viewport, bearing: 0 }));
      const found = index.getClusters(
        [...corner(-0.75), ...corner(0.75)],
        Math.round(viewport.zoom),
      );
      const singles: number[] = [];
      const clusters: Cluster[] = [];
      for (const { properties, geometry } of found) {
        if ('single' in properties) {
          singles.push(properties.single);
        } else {
          const { cluster_id: id, point_count: count } = properties;
          const opensAtZoom = clampZoom(index.getClusterExpansionZoom(id) + 0.4);
          clusters.push({ id, count, opensAtZoom, ...toPoint(geometry.coordinates as LngLat) });
        }
      }
      return { singles, clusters };
    },
  };
}
