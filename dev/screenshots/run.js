// Usage: npm run screenshots [-- LOCALE] [WALK…]
import { mkdir, rm, writeFile } from 'node:fs/promises';

import { chromium } from 'playwright-core';
import which from 'which';

import { dropDatabase } from '../harness/databases.js';
import { freePort } from '../harness/serverProcess.js';
import { atOnce } from '../harness/waiting.js';
import { startMetro } from '../metro.js';
import { startStage } from '../startStage.js';
import { walkBooking } from './bookingWalk.js';
import { walkBreak } from './breakWalk.js';
import { walkDoors } from './doorsWalk.js';
import { walkFaults } from './faultsWalk.js';
import { walkOperating } from './operatingWalk.js';
import { openPreview } from './previewPage.js';
import { walkRental } from './rentalWalk.js';

const WALKS = {
  rental: walkRental,
  booking: walkBooking,
  doors: walkDoors,
  break: walkBreak,
  faults: walkFaults,
  operating: walkOperating,
};
const WALKS_AT_ONCE = 3;

const args = process.argv.slice(2);
const locale = args.find((arg) => !WALKS[arg]) ?? 'en-GB';
const chosen = args.filter((arg) => WALKS[arg]);
const waiting = chosen.length > 0 ? chosen : Object.keys(WALKS);
const folder = `screenshots/${locale}`;
const problems = [];
let screenCount = 0;

const executablePath = [process.env.CHROMIUM, 'chromium', 'chromium-browser', 'google-chrome']
  .map((name) => name && which.sync(name, { nothrow: true }))
  .find(Boolean);
if (!executablePath) throw new Error('Chromium is not on the PATH. Set CHROMIUM to its program.');

if (chosen.length === 0) await rm(folder, { recursive: true, force: true });
const metroPort = await freePort();
const metro = await startMetro({ ports: { metro: metroPort } });
const browser = await chromium.launch({ executablePath, args: ['--disable-gpu'] });

/** Each walk has a server and sample data of its own. */
async function runWalk(walkName) {
  const database = `paddlehatch_screenshots_${process.pid}_${walkName}`;
  const ports = { api: await freePort(), panel: await freePort(), metro: metroPort };
  const stage = await startStage({ database, ports, startAt: Date.parse('2027-07-10T08:52:00Z') });
  const names = new Set();

  async function save(size, name, picture) {
    names.add(name);
    await mkdir(`${folder}/${size}`, { recursive: true });
    await writeFile(
      `${folder}/${size}/${walkName}-${String(names.size).padStart(2, '0')}-${name}.png`,
      picture,
    );
  }

  const app = await openPreview({ browser, stage, locale, save, problems });
  try {
    await WALKS[walkName](app, stage);
  } catch (error) {
    problems.push(error.stack);
    await save('large-phone', 'where-it-stuck', await app.page.screenshot());
  }
  screenCount += names.size;
  await app.page.close();
  await stage.stop();
  await dropDatabase(database);
}

await atOnce(WALKS_AT_ONCE, async () => {
  while (waiting.length > 0) await runWalk(waiting.shift());
});
await browser.close();
metro.close();

for (const problem of new Set(problems)) console.error(problem);
console.log(`Saved ${screenCount} screens, three ways each, in ${folder}.`);
process.exitCode = problems.length > 0 ? 1 : 0;
