import { metresBetween, pointFrom } from '@paddlehatch/rules';
import Supercluster from 'supercluster';

const CLOSE_UP_DEGREES = 0.008;
const MAX_ZOOM = 20;
// The last picture says "6+".
const MOST_COUNTED = 6;
const NEXT_DOOR_M = 200;
const WORTH_A_WALK_M = 2000;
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

/** One that is available, if there is one. */
export function bestLocker(lockers) {
  const rank = (locker) => BEST_FIRST.indexOf(locker.availability);
  return lockers.reduce((best, locker) => (rank(locker) < rank(best) ? locker : best));
}

function pictureFor(lockers) {
  if (!isOneBeach(lockers)) return 'several-beaches';
  const { availability, beach } = bestLocker(lockers);
  return `${availability}-${beach.flag}-${Math.min(lockers.length, MOST_COUNTED)}`;
}

/** The lockers that stand by this one, itself included. */
export function lockersBeside(lockers, locker) {
  return lockers.filter(
    (other) => other.beachId === locker.beachId && metresBetween(other, locker) <= NEXT_DOOR_M,
  );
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

/** The nearest locker, or a better one that is only a walk farther. It gets its `distanceM`. */
export function nearestLocker(lockers, position) {
  const byDistance = lockers
    .map((locker) => ({ ...locker, distanceM: metresBetween(position, locker) }))
    .sort((one, other) => one.distanceM - other.distanceM);
  return bestLocker(
    byDistance.filter(({ distanceM }) => distanceM <= byDistance[0].distanceM + WORTH_A_WALK_M),
  );
}
