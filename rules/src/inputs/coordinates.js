import { z } from 'zod';

import { asItLooks } from './asItLooks.js';
import { numberBetween } from './numbers.js';

const NUMBER = String.raw`(\d+(?:[.,]\d*)?|[.,]\d+)`;
const SIDE = '([NSEWO])?';
const COORDINATE = new RegExp(
  `^${SIDE}([+-])?${NUMBER}(?:°(?:${NUMBER}'(?:${NUMBER}")?)?)?${SIDE}$`,
);
const MAX_LENGTH = 80;

// O is the Spanish for west.
const AXES = { lat: { sides: 'NS', max: 90 }, lon: { sides: 'EWO', max: 180 } };

function withPlainMarks(text) {
  // Spanish keyboards offer º for the degree, which `asItLooks` would turn into the letter o.
  return asItLooks(text.replace(/[º˚]/g, '°'))
    .toUpperCase()
    .replace(/[′’]/g, "'")
    .replace(/''|”/g, '"')
    .replace(/[()]/g, '');
}

/** "-6,3021", "6.3021° W" or 6°18'07.6"W in degrees, or NaN. The `axis` is 'lat' or 'lon'. */
export function readCoordinate(text, axis) {
  if (text.length > MAX_LENGTH) return NaN;
  const match = COORDINATE.exec(withPlainMarks(text).replace(/ *([^\d.,\s]) */g, '$1'));
  if (!match) return NaN;

  const [, sideBefore = '', sign, degrees, minutes = '0', seconds = '0', sideAfter = ''] = match;
  const side = sideBefore + sideAfter;
  const valueOf = (number) => Number(number.replace(',', '.'));
  const size = valueOf(degrees) + valueOf(minutes) / 60 + valueOf(seconds) / 3600;
  if (side.length > 1 || !AXES[axis].sides.includes(side) || size > AXES[axis].max) return NaN;
  return sign === '-' || ['S', 'W', 'O'].includes(side) ? -size : size;
}

/** "36.5298, -6.3021" as `{lat, lon}`. Null unless the text is a pair in exactly one way. */
export function readCoordinatePair(text) {
  if (text.length > MAX_LENGTH) return null;
  const isOneNumber = /^[^\d]*\d+,\d*[^\d]*$/.test(asItLooks(text));
  if (isOneNumber) return null;

  const plain = withPlainMarks(text);
  const readings = [...plain.matchAll(/ *[,;] *| +/g)]
    .map(({ 0: separator, index }) => ({
      lat: readCoordinate(plain.slice(0, index), 'lat'),
      lon: readCoordinate(plain.slice(index + separator.length), 'lon'),
    }))
    .filter(({ lat, lon }) => !Number.isNaN(lat) && !Number.isNaN(lon));
  return readings.length === 1 ? readings[0] : null;
}

/** Of a whole pair, each field takes its own half. */
export function coordinateInput(axis, error) {
  function read(value) {
    if (typeof value !== 'string') return value;
    return readCoordinatePair(value)?.[axis] ?? readCoordinate(value, axis);
  }
  return z.preprocess(read, numberBetween(-AXES[axis].max, AXES[axis].max, error));
}
