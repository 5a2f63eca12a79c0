import { createRequire } from 'node:module';

import { createTranslator } from '@paddlehatch/rules';

import { eventually } from '../harness/waiting.js';

const require = createRequire(import.meta.url);
const strings = {
  en: require('../../app/src/locales/en.json'),
  es: require('../../app/src/locales/es.json'),
};

const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

// A browser has no text-size setting for the app to follow, so this stands in for 200%. The
// smaller factors are those of maxTextScale in the theme, by font size.
function doubleText() {
  const factors = { 36: 1.2, 30: 1.4, 20: 1.6, 17: 1.6, 11.5: 1.15 };
  const texts = [...document.querySelectorAll('[dir=auto], input, textarea')];
  for (const text of texts.filter((each) => getComputedStyle(each).fontFamily.includes('Inter'))) {
    const { fontSize, lineHeight } = getComputedStyle(text);
    const factor = factors[parseFloat(fontSize)] ?? 2;
    const larger = { fontSize: `calc(${fontSize} * ${factor})` };
    if (lineHeight !== 'normal') larger.lineHeight = `calc(${lineHeight} * ${factor})`;
    text.animate(larger, { fill: 'forwards', id: 'larger' });
  }
}

// A change of size takes React a few frames: one to measure, and more to draw what follows.
async function waitForFrames() {
  for (let frame = 0; frame < 6; frame += 1) await new Promise(requestAnimationFrame);
}

function restoreText() {
  for (const effect of document.getAnimations()) if (effect.id === 'larger') effect.cancel();
}

/** The app in a new browser tab. Controls are named by their string's key, in any language. */
export async function openPreview({ browser, stage, locale, save, problems }) {
  const { world, ports } = stage;
  const { t } = createTranslator(strings, locale);
  const page = await browser.newPage({
    locale,
    timezoneId: 'Europe/Madrid',
    deviceScaleFactor: Number(process.env.SCALE ?? 2),
    reducedMotion: 'reduce',
  });
  const devTools = await page.context().newCDPSession(page);

  page.on('pageerror', (error) => problems.push(error.stack));
  page.on('console', (message) => {
    // Chromium itself logs each refusal and each cut connection, and the walk causes both.
    const isNetwork = /^(Failed to load resource|WebSocket connection)/.test(message.text());
    if (['error', 'warning'].includes(message.type()) && !isNetwork) problems.push(message.text());
  });

  const nextFrames = () => page.evaluate(waitForFrames);

  async function resize({ insets, ...size }) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    // The browser reports no layout for a change of padding alone, so the insets must settle first.
    await page.waitForTimeout(150);
    await page.setViewportSize(size);
    await nextFrames();
  }

  await resize(LARGE_PHONE);
  async function launch() {
    const url = `http://localhost:${ports.metro}/preview.html?api=${ports.api}&panel=${ports.panel}`;
    await page.goto(url, { timeout: 300_000 });
    // A script taps faster than any thumb.
    await page.evaluate(() => (window.timeouts.doubleTapMs = 0));
  }
  await launch();
  page.setDefaultTimeout(15_000);

  const app = {
    page,
    t,
    restart: launch,
    allowEverything: () => page.evaluate(() => window.phone.grantEverything()),
    tapNamed: (name, role = 'button') => page.getByRole(role, { name }).last().click(),
    tap: (key, values) => app.tapNamed(t(key, values)),
    tick: (key, values) => app.tapNamed(t(key, values), 'checkbox'),
    choose: (key, values) => app.tapNamed(t(key, values), 'radio'),
    goTo: (tab) => app.tapNamed(t(`tabs.${tab}`), 'tab'),
    type: (key, text) => page.getByRole('textbox', { name: t(key) }).fill(text),
    see: (key, values) =>
      page.getByText(t(key, values)).filter({ visible: true }).first().waitFor(),
    close: () => page.keyboard.press('Escape'),

    async signIn(email) {
      const earlier = world.inbox.codeFor(email);
      await app.tap('welcome.continue');
      await app.type('signIn.email', email);
      await app.tap('signIn.sendCode');
      await eventually(() => world.inbox.codeFor(email) !== earlier);
      await app.type('signIn.code', world.inbox.codeFor(email));
    },

    /** Waits for the text, then saves the screen three ways. */
    async shoot(name, key, values) {
      // Behind the bank's tab, Chromium draws about one frame a second.
      await page.bringToFront();
      await app.see(key, values);
      await nextFrames();
      const picture = () => page.screenshot({ style: '#notification, #toast { display: none }' });
      await save('large-phone', name, await picture());
      await page.evaluate(doubleText);
      await nextFrames();
      await save('large-text', name, await picture());
      await page.evaluate(restoreText);
      await resize(SMALL_PHONE);
      await save('small-phone', name, await picture());
      await resize(LARGE_PHONE);
    },
  };
  return app;
}
