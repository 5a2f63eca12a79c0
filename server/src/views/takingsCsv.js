import { cardText, writeAmount } from '@paddlehatch/rules';
import { stringify } from 'csv-stringify/sync';

import { beachTime } from '../utils/beachTime.js';
import { cardView } from './payment.js';
import { translatorFor } from './translate.js';

const COLUMNS = [
  'time',
  'kind',
  'reference',
  'payment',
  'beach',
  'locker',
  'renter',
  'card',
  'amount',
  'currency',
];

/** A part of the spreadsheet. The one that `isStart` has the headings. */
export function takingsCsv(locale, { movements, isStart = false }) {
  const t = translatorFor(locale);
  const kinds = { payment: t('csv.kinds.payment'), refund: t('csv.kinds.refund') };
  // Spreadsheets that write a decimal comma expect semicolons between the cells.
  const hasDecimalComma = (0.5).toLocaleString(locale).includes(',');

  const rows = movements.map((movement) => ({
    time: beachTime(movement.paidAt, movement.zone).slice(0, 19).replace('T', ' '),
    kind: kinds[movement.kind],
    // Whole ids, because a spreadsheet reads a short reference like 12345E67 as a number.
    reference: movement.id,
    payment: movement.paymentId,
    beach: movement.beachName,
    locker: movement.lockerName,
    renter: movement.renterName,
    card: cardText(cardView(movement)),
    amount: Number(writeAmount(movement.amountCents, movement.currency)),
    currency: movement.currency,
  }));

  return stringify(rows, {
    bom: isStart,
    header: isStart,
    columns: COLUMNS.map((key) => ({ key, header: t(`csv.columns.${key}`) })),
    delimiter: hasDecimalComma ? ';' : ',',
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_string: true,
    cast: { number: (amount) => String(amount).replace('.', hasDecimalComma ? ',' : '.') },
  });
}
