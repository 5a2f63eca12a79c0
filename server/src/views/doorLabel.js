import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';

import { KIT_ITEMS, moneyText, phoneText, rentalPrice } from '@paddlehatch/rules';
import QRCode from 'qrcode';

import { BRAND, MARK } from './brand.js';
import { translatorFor } from './translate.js';

const packages = createRequire(import.meta.url);
const REGULAR = packages.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
const BOLD = packages.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
const QR_SIDE = 170;
const LINE_HEIGHT = 1.3;

function kitIn(locale) {
  const t = translatorFor(locale);
  return KIT_ITEMS.map((item) => t(`kit.${item}`)).join(' · ');
}

/** An A6 label for a locker's door, in both languages, as a PDF. */
export async function doorLabel(locker, link) {
  // pdfkit is large and labels are rare, so it is not loaded at start-up.
  const { default: PDFDocument } = await import('pdfkit');
  const fontkit = await import('fontkit');
  const characters = new Set((await fontkit.open(BOLD)).characterSet);
  const page = new PDFDocument({ size: 'A6', margin: 0, font: REGULAR });
  const { width } = page.page;
  const inBoth = (key) => ['en', 'es'].map((locale) => translatorFor(locale)(key)).join(' · ');

  /** Leaves out what the font lacks, and shrinks the rest until all of it fits. */
  function line(wanted, { x = 20, y, size, font = BOLD, color, ...options }) {
    const text = [...wanted]
      .filter((character) => characters.has(character.codePointAt(0)))
      .join('')
      .trim();
    const box = { width: width - x - 20, ...options };

    page.font(font).fillColor(color);
    let fittingSize = size;
    while (page.fontSize(fittingSize).heightOfString(text, box) > size * LINE_HEIGHT) {
      fittingSize *= 0.95;
    }
    page.text(text, x, y, box);
  }

  page.rect(0, 0, width, 96).fill(BRAND.navy);
  page.save().translate(12, 18).scale(0.6);
  page.path(MARK.frame + MARK.door).fill(BRAND.white, 'even-odd');
  page.path(MARK.board).fill(BRAND.orange, 'even-odd').restore();
  line('PADDLEHATCH', { x: 80, y: 20, size: 9, color: BRAND.orange, characterSpacing: 2 });
  line(locker.name, { x: 80, y: 33, size: 22, color: BRAND.white });
  line(locker.beach.name, { x: 80, y: 61, size: 12, font: REGULAR, color: BRAND.white });

  // The highest error correction, because labels get scratched and salty.
  const qr = await QRCode.toDataURL(link, { errorCorrectionLevel: 'H', scale: 12 });
  page.image(qr, (width - QR_SIDE) / 2, 164, { width: QR_SIDE });

  const centred = { align: 'center', color: BRAND.ink };
  const price = moneyText(rentalPrice(locker.beach, 1), 'en');
  line(`${price} ${inBoth('label.anHour')}`, { ...centred, y: 108, size: 18 });
  line(kitIn('en'), { ...centred, y: 136, size: 10, font: REGULAR });
  line(kitIn('es'), { ...centred, y: 150, size: 10, font: REGULAR });
  line(inBoth('label.scan'), { ...centred, y: 328, size: 11, font: REGULAR });
  line(locker.code, { ...centred, y: 344, size: 30, characterSpacing: 5 });
  const phone = phoneText(locker.beach.operatorPhone);
  line(`${inBoth('label.help')}: ${phone}`, { ...centred, y: 388, size: 12 });

  page.end();
  return buffer(page);
}
