// Usage: npm run screenshots [-- LOCALE]
import { mkdir, rm, writeFile } from 'node:fs/promises';

import { chromium } from 'playwright-core';
import which from 'which';

import { startEverything } from '../startEverything.js';
import { walkBooking } from './bookingWalk.js';
import { walkFaults } from './faultsWalk.js';
import { walkOperating } from './operatingWalk.js';
import { openPreview } from './previewPage.js';
import { walkRental } from './rentalWalk.js';

const [locale = 'en-GB'] = process.argv.slice(2);
const folder = `screenshots/${locale}`;
const names = [];
const problems = [];

async function save(kind, name, picture) {
  if (!names.includes(name)) names.push(name);
  await mkdir(`${folder}/${kind}`, { recursive: true });
  await writeFile(
    `${folder}/${kind}/${String(names.length).padStart(2, '0')}-${name}.png`,
    picture,
  );
}

const executablePath = [process.env.CHROMIUM, 'chromium', 'chromium-browser', 'google-chrome']
  .map((name) => name && which.sync(name, { nothrow: true }))
  .find(Boolean);
if (!executablePath) throw new Error('Chromium is not on the PATH. Set CHROMIUM to its program.');

await rm(folder, { recursive: true, force: true });
const { stop, ...stage } = await startEverything({ startAt: '2027-07-10T08:52:00Z' });
const browser = await chromium.launch({ executablePath });

try {
  for (const walk of [walkRental, walkBooking, walkFaults, walkOperating]) {
    const app = await openPreview({ browser, world: stage.world, locale, save, problems });
    await walk(app, stage).catch(async (error) => {
      await save('large-phone', 'where-it-stuck', await app.page.screenshot());
      throw error;
    });
    await app.page.close();
  }
} finally {
  new Set(problems).forEach((problem) => console.error(`In the console: ${problem}`));
  await browser.close();
  await stop();
}

console.log(`Saved ${names.length} screens, three ways each, in ${folder}.`);
process.exitCode = problems.length > 0 ? 1 : 0;
