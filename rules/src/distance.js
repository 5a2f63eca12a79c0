const EARTH_RADIUS_M = 6_371_000;
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];

const radians = (degrees) => (degrees * Math.PI) / 180;

/** The haversine distance between two `{lat, lon}`. */
export function metresBetween(from, to) {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The direction in which to set off, in radians clockwise from north. */
export function bearingTo(from, to) {
  const lonStep = radians(to.lon - from.lon);
  const east = Math.sin(lonStep) * Math.cos(radians(to.lat));
  const north =
    Math.cos(radians(from.lat)) * Math.sin(radians(to.lat)) -
    Math.sin(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.cos(lonStep);
  return Math.atan2(east, north);
}

export function compassPointTo(from, to) {
  const eighths = Math.round(bearingTo(from, to) / (Math.PI / 4));
  return COMPASS_POINTS[(eighths + 8) % 8];
}

/** The point that lies this far from `origin` on a compass bearing. It is exact only nearby. */
export function pointFrom(origin, metres, bearingDegrees = 60) {
  const degrees = (metres / EARTH_RADIUS_M) * (180 / Math.PI);
  return {
    lat: origin.lat + degrees * Math.cos(radians(bearingDegrees)),
    lon: origin.lon + (degrees * Math.sin(radians(bearingDegrees))) / Math.cos(radians(origin.lat)),
  };
}
