const METRES_PER_DEGREE = 111_195;

/** The point that lies this far from `origin` on a compass bearing. */
export function pointFrom(origin, metres, bearingDegrees = 60) {
  const bearing = (bearingDegrees * Math.PI) / 180;
  const degrees = metres / METRES_PER_DEGREE;
  return {
    lat: origin.lat + degrees * Math.cos(bearing),
    lon: origin.lon + (degrees * Math.sin(bearing)) / Math.cos((origin.lat * Math.PI) / 180),
  };
}
