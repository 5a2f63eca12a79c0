// Draws the icons, the map pins and the alarm into app/assets.
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { BRAND, MARK } from '../../server/src/views/brand.js';
import { alarmWav, warningWav } from './alarm.js';
import { pinDrawings } from './pins.js';

const asset = (name) => fileURLToPath(new URL(`../../app/assets/${name}`, import.meta.url));

function savePng(name, { width, height = width, viewBox, body, quality = 100 }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="${viewBox}">${body}</svg>`;
  return sharp(Buffer.from(svg)).png({ palette: true, quality }).toFile(asset(name));
}

function saveMark(name, { width = 1024, margin, ground = 'none', board = BRAND.orange }) {
  const side = 100 + 2 * margin;
  const body = `<rect x="-${margin}" y="-${margin}" width="${side}" height="${side}" fill="${ground}"/>
    <path d="${MARK.frame}${MARK.door}" fill="${BRAND.white}" fill-rule="evenodd"/>
    <path d="${MARK.board}" fill="${board}" fill-rule="evenodd"/>`;
  return savePng(name, { width, viewBox: `-${margin} -${margin} ${side} ${side}`, body });
}

await rm(asset('pins'), { recursive: true, force: true });
await mkdir(asset('pins'));
await saveMark('icon.png', { margin: 18, ground: BRAND.navy });
// Android's launchers may crop all but the middle 61% of an adaptive icon.
await saveMark('adaptive-icon.png', { margin: 44 });
await saveMark('monochrome-icon.png', { margin: 44, board: BRAND.white });
await saveMark('splash.png', { width: 512, margin: 10 });
await saveMark('notification-icon.png', { width: 96, margin: 2, board: BRAND.white });
await writeFile(asset('alarm.wav'), alarmWav());
await writeFile(asset('warning.wav'), warningWav());

for (const [name, body] of Object.entries(pinDrawings())) {
  for (const [scale, suffix] of [
    [1, ''],
    [2, '@2x'],
    [3, '@3x'],
  ]) {
    const size = { width: 60 * scale, viewBox: '0 0 60 60' };
    await savePng(`pins/${name}${suffix}.png`, { ...size, body, quality: 60 });
  }
}

// The bundler finds an image only through a `require` with its path written out.
const requires = Object.keys(pinDrawings()).map(
  (name) => `  '${name}': require('./${name}.png'),\n`,
);
await writeFile(
  asset('pins/index.js'),
  `// Written by npm run artwork.\nexport const pinImages = {\n${requires.join('')}};\n`,
);
