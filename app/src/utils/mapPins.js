import { metresBetween, pointFrom } from '@paddlehatch/rules';
import Supercluster from 'supercluster';

const CLOSE_UP_DEGREES = 0.008;
const MAX_ZOOM = 20;
const BEST_FIRST = ['free', 'later', 'closed'];

export function indexLockers(lockers) {
  const points = lockers.map((locker) => ({
    type: 'Feature',
    properties: { locker },
    geometry: { type: 'Point', coordinates: [locker.lon, locker.lat] },
  }));
  // A pin is about 48 points wide, so nearer ones would cover each other.
  return new Supercluster({ radius: 48, extent: 256, maxZoom: MAX_ZOOM }).load(points);
}

/** The few pins to draw for a region, each standing for one or more `lockers`. */
export function pinsIn(index, region, screenWidth) {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const zoom = Math.log2((360 / longitudeDelta) * (screenWidth / 256));
  const [across, up] = [longitudeDelta * 0.7, latitudeDelta * 0.7];
  const bounds = [longitude - across, latitude - up, longitude + across, latitude + up];

  return index.getClusters(bounds, Math.min(Math.floor(zoom), MAX_ZOOM)).map((feature) => {
    const points = feature.properties.cluster ? index.getLeaves(feature.id, Infinity) : [feature];
    const lockers = points.map((point) => point.properties.locker);
    const [lon, lat] = feature.geometry.coordinates;
    return { lat, lon, lockers, picture: pictureFor(lockers) };
  });
}

export function isOneBeach(lockers) {
  return lockers.every((locker) => locker.beachId === lockers[0].beachId);
}

function pictureFor(lockers) {
  if (!isOneBeach(lockers)) return 'beaches';
  const availability = BEST_FIRST.find((best) =>
    lockers.some((each) => each.availability === best),
  );
  return `${lockers.length > 1 ? 'group' : 'locker'}-${availability}-${lockers[0].beach.flag}`;
}

function regionHolding(places, { margin, smallest }) {
  const span = (values) => [Math.min(...values), Math.max(...values)];
  const [south, north] = span(places.map((place) => place.lat));
  const [west, east] = span(places.map((place) => place.lon));
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: Math.min(Math.max((north - south) * margin, smallest), 120),
    longitudeDelta: Math.min(Math.max((east - west) * margin, smallest), 180),
  };
}

/** With room for what floats over the whole-screen map. */
export function regionAround(places) {
  return regionHolding(places, { margin: 2, smallest: CLOSE_UP_DEGREES });
}

export function regionAroundCircle({ centre, radiusM, others }) {
  const rim = [0, 90, 180, 270].map((bearing) => pointFrom(centre, radiusM, bearing));
  return regionHolding([...rim, ...others], { margin: 1.2, smallest: 0 });
}

/** The nearest locker that is in service, with its `distanceM`. */
export function nearestLocker(lockers, position) {
  const inService = lockers.filter((locker) => locker.availability !== 'closed');
  return (inService.length > 0 ? inService : lockers)
    .map((locker) => ({ ...locker, distanceM: metresBetween(position, locker) }))
    .reduce((nearest, locker) => (locker.distanceM < nearest.distanceM ? locker : nearest));
}
