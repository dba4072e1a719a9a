import Supercluster from 'supercluster';

export const METERS_PER_DEGREE = 111_195;

const MIN_SPAN_DEGREES = 0.002;
const MARGIN_FACTOR = 1.5;

// At zoom 0 the world fills the map's width, which Supercluster calls `extent`.
const CLUSTER_OPTIONS = { extent: 340, radius: 40, maxZoom: 20 };

function measureAxis(pins, axis) {
  const getRadius = ({ accuracyM }) => (accuracyM ?? 0) / METERS_PER_DEGREE;
  const min = Math.min(...pins.map((pin) => pin[axis] - getRadius(pin)));
  const max = Math.max(...pins.map((pin) => pin[axis] + getRadius(pin)));
  const span = Math.max(MIN_SPAN_DEGREES, (max - min) * MARGIN_FACTOR);
  // A mock location can lie across the globe, and iOS throws on a span of over 180 degrees.
  return { center: (min + max) / 2, span: Math.min(span, 120) };
}

/** Returns the map region that shows every pin with its accuracy circle. */
export function calculateRegion(pins) {
  const latitude = measureAxis(pins, 'lat');
  const longitude = measureAxis(pins, 'lng');
  return {
    latitude: latitude.center,
    longitude: longitude.center,
    latitudeDelta: latitude.span,
    longitudeDelta: longitude.span,
  };
}

/** Tells whether pins stay together however far the map is zoomed, as those of one school do. */
export function areAtOnePosition(pins) {
  const { latitudeDelta, longitudeDelta } = calculateRegion(pins);
  return Math.max(latitudeDelta, longitudeDelta) === MIN_SPAN_DEGREES;
}

/** Groups the pins that would overlap in `region`. Returns `[{ lat, lng, pins }]`. */
export function clusterPins(pins, region) {
  const features = pins.map((pin) => ({
    type: 'Feature',
    properties: { pin },
    geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
  }));
  const index = new Supercluster(CLUSTER_OPTIONS).load(features);
  const span = Math.max(region.longitudeDelta, region.latitudeDelta * MARGIN_FACTOR);
  const zoom = Math.round(Math.log2(360 / span));

  return index.getClusters([-180, -90, 180, 90], zoom).map((feature) => {
    const { cluster, cluster_id: clusterId } = feature.properties;
    const leaves = cluster ? index.getLeaves(clusterId, Infinity) : [feature];
    const [lng, lat] = feature.geometry.coordinates;
    return { lat, lng, pins: leaves.map((leaf) => leaf.properties.pin) };
  });
}
