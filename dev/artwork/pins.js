import { BRAND } from '../../server/src/views/brand.js';

const { navy, muted, white } = BRAND;
const DROP = 'M30 58C22 48 12 39 12 28a18 18 0 0 1 36 0c0 11-10 20-18 30Z';

// Each differs in its sign as well as its colour.
const AVAILABILITIES = {
  free: { fill: navy, ink: white, sign: 'M25 20h10v16H25ZM28 24h4M32 29v2' },
  later: { fill: muted, ink: white, sign: 'M22 28a8 8 0 1 1 16 0a8 8 0 1 1-16 0M30 23v5l3 2' },
  closed: { fill: '#D9E2EC', ink: muted, sign: 'M24 22l12 12M36 22l-12 12' },
};
const FLAGS = {
  green: { fill: '#146948', ink: white, sign: '' },
  yellow: { fill: '#F2C94C', ink: BRAND.ink, sign: 'M48 17.5h5' },
  red: { fill: '#C03535', ink: white, sign: 'M48.5 16l3.5 3.5M52 16l-3.5 3.5' },
};

const stroke = (path, ink, width) => `<path d="${path}" fill="none" stroke="${ink}"
  stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

const drop = (fill, transform = '') =>
  `<path d="${DROP}" fill="${fill}" stroke="${white}" stroke-width="2" transform="${transform}"/>`;

const badge = ({ fill, ink, sign }) => `
  <circle cx="47" cy="13" r="11" fill="${fill}" stroke="${white}" stroke-width="2"/>
  <path d="M42 7h11v7h-9.5v5H42Z" fill="${ink}"/>${stroke(sign, ink, 1.4)}`;

/** The SVG of every pin, by the name that the app knows it by. */
export function pinDrawings() {
  const waves = 'M21 24q2-3 4.5 0t4.5 0 4.5 0 4.5 0M21 32q2-3 4.5 0t4.5 0 4.5 0 4.5 0';
  const behind = (fill) => drop(fill, 'rotate(-18 30 58)');
  const drawings = { beaches: behind(navy) + drop(navy) + stroke(waves, white, 2) };

  for (const [availability, { fill, ink, sign }] of Object.entries(AVAILABILITIES)) {
    for (const [flag, look] of Object.entries(FLAGS)) {
      const pin = drop(fill) + stroke(sign, ink, 2) + badge(look);
      drawings[`locker-${availability}-${flag}`] = pin;
      drawings[`group-${availability}-${flag}`] = behind(fill) + pin;
    }
  }
  return drawings;
}
