import {
  beachSceneSvg,
  doorLink,
  hoursText,
  KIT_ITEMS,
  kitItemSvg,
  moneyText,
  phoneText,
  placeText,
  rentalPrice,
} from '@paddlehatch/rules';
import escape from 'escape-html';

import { BRAND } from './brand.js';
import { translatorFor } from './translate.js';

const STYLE = `
  * { box-sizing: border-box; margin: 0 }
  body { padding: 24px; background: ${BRAND.page}; color: ${BRAND.ink};
    font: 15px/1.45 Inter, -apple-system, 'Segoe UI', Roboto, sans-serif }
  main { display: flex; flex-direction: column; gap: 12px; max-width: 420px; margin: auto }
  header, section { border-radius: 24px; overflow: hidden; overflow-wrap: anywhere }
  header { background: ${BRAND.navy}; color: ${BRAND.white} }
  hgroup { padding: 20px 20px 0 }
  section { display: grid; gap: 14px; padding: 20px; background: ${BRAND.white}; border: 1px solid #D9E2EC }
  svg { display: block; width: 100% }
  h1, .price { font-size: 30px; line-height: 1.2; letter-spacing: -.5px }
  small { color: ${BRAND.muted}; font-size: 13px }
  a { flex: 1; padding: 13px; border-radius: 18px; color: ${BRAND.navy}; font-weight: 700;
    text-align: center; text-decoration: none }
  .brand { color: ${BRAND.orange}; font-size: 12px; font-weight: 700; letter-spacing: 2px }
  .row { display: flex; flex-wrap: wrap; gap: 8px; align-items: center; justify-content: space-between }
  .kit { display: flex; gap: 6px; padding: 0; list-style: none; text-align: center }
  .kit li { flex: 1; min-width: 0; overflow-wrap: normal }
  .kit svg { padding: 3px; border-radius: 16px; background: #E6EEFA }
  .flag { padding: 6px 12px; border-radius: 18px; font-size: 13px }
  .green { background: #E7F7EF; color: #146948 }
  .yellow { background: #FFF8E5; color: #7A6118 }
  .red { background: #FDECEC; color: #A03333 }
  .main { padding: 16px; background: ${BRAND.orange}; color: ${BRAND.ink}; font-size: 17px }
  .store { background: ${BRAND.white}; border: 1px solid #BCC9D8 }`;

function linkHtml({ url, label, look = '' }) {
  return url ? `<a class="${look}" href="${escape(url)}">${escape(label)}</a>` : '';
}

/** What a browser shows for the code on a door. `refusal` is why it cannot be rented now, or null. */
export function doorPage(locale, { locker, beach, refusal, stores }) {
  const t = translatorFor(locale);
  const text = (key) => escape(t(key));
  const kit = KIT_ITEMS.map(
    (item) => `<li>${kitItemSvg(item)}<small>${text(`kit.${item}`)}</small></li>`,
  );
  const availability = refusal
    ? t('pages.door.notNow', { context: refusal.code, replace: refusal.values ?? {} })
    : t('pages.door.available');

  return `<!doctype html>
<html lang="${escape(locale)}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escape(placeText({ beach, locker }))}</title>
  <style>${STYLE}</style>
</head>
<body>
  <main>
    <header>
      <hgroup>
        <p class="brand">PADDLEHATCH</p>
        <h1>${text('pages.door.title')}</h1>
        <p>${escape(placeText({ beach, locker }))}</p>
      </hgroup>
      ${beachSceneSvg({ flag: beach.flag })}
    </header>
    <section>
      <div class="row">
        <p><b class="price">${escape(moneyText(rentalPrice(beach, 1), locale))}</b> <small>${text('label.anHour')}</small></p>
        <b class="flag ${beach.flag}">⚑ ${text(`flags.${beach.flag}`)}</b>
      </div>
      <p><b>${escape(availability)}</b><br><small>${escape(hoursText(t, beach))}</small></p>
      <ul class="kit">${kit.join('')}</ul>
    </section>
    ${linkHtml({ url: doorLink('paddlehatch:/', locker.code), label: t('pages.door.openApp'), look: 'main' })}
    <div class="row">
      ${linkHtml({ url: stores.appStoreUrl, label: 'App Store', look: 'store' })}
      ${linkHtml({ url: stores.playStoreUrl, label: 'Google Play', look: 'store' })}
    </div>
    ${linkHtml({ url: `tel:${beach.operatorPhone}`, label: t('pages.door.call', { number: phoneText(beach.operatorPhone) }) })}
  </main>
</body>
</html>`;
}
