const UPLOAD_EVERY_MS = 2000;
const RESTING_M = 310;

const leg = (fromM, toM, steps) =>
  Array.from({ length: steps }, (_, index) => fromM + ((toM - fromM) * (index + 1)) / steps);
// Out to the warning, adrift far beyond the limit, and back.
const TRIP = [...leg(RESTING_M, 460, 5), ...leg(460, 950, 15), ...leg(950, RESTING_M, 15)];

/** Ben's phone, which uploads by itself so that the operator has someone to watch. */
export function startOtherRenter({ booking, locker }) {
  let mode = 'resting';
  let ahead = [];
  let metres = RESTING_M;

  async function upload() {
    if (mode === 'dead') return;
    metres = ahead.shift() ?? metres;
    if (ahead.length === 0) mode = 'resting';
    await booking.post('positions', { positions: [locker.positionAt(metres)], battery: 0.34 });
  }

  const timer = setInterval(() => upload().catch(console.error), UPLOAD_EVERY_MS);
  return {
    upload,
    mode: () => mode,
    setMode(chosen) {
      mode = chosen;
      ahead = mode === 'trip' ? [...TRIP] : [];
    },
    close: () => clearInterval(timer),
  };
}
