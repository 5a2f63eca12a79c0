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

// Drawn as lines, so that they need no font.
const COUNTS = {
  2: 'M25.5 25a4.5 4.5 0 1 1 7.8 3L25.5 36h9.5',
  3: 'M26 22.5c4-4 12 1 5.5 5.5h-2 2c7 4 0 11-6 6.5',
  4: 'M33 36V21l-8.5 11h11.5',
  5: 'M34 21h-7l-1 7c10-4 11 12-.5 7',
  6: 'M28 21c-6 0-8 5-8 10a4.5 4.5 0 1 0 0-.2M33 29h7M36.5 25.5v7',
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
  const drawings = { 'several-beaches': behind(navy) + drop(navy) + stroke(waves, white, 2) };

  for (const [availability, { fill, ink, sign }] of Object.entries(AVAILABILITIES)) {
    for (const [flag, look] of Object.entries(FLAGS)) {
      drawings[`${availability}-${flag}-1`] = drop(fill) + stroke(sign, ink, 2) + badge(look);
      for (const [count, figure] of Object.entries(COUNTS)) {
        drawings[`${availability}-${flag}-${count}`] =
          behind(fill) + drop(fill) + stroke(figure, ink, 2.6) + badge(look);
      }
    }
  }
  return drawings;
}
