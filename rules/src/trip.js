import { metresBetween } from './distance.js';

const SHORTEST_STEP_M = 10;

/** The length of a track. A step counts once it is longer than the receiver's wander could make it. */
export function travelledMetres(track) {
  let metres = 0;
  let [from] = track;
  for (const position of track) {
    const stepM = metresBetween(from, position);
    if (stepM > Math.max(SHORTEST_STEP_M, from.accuracyM + position.accuracyM)) {
      metres += stepM;
      from = position;
    }
  }
  return Math.round(metres);
}
