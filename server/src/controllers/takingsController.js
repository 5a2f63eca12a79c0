import { loadUser } from '../domain/accounts.js';
import { loadTakings, movementsOfEachDay } from '../domain/takings.js';
import { localeOf } from '../utils/locale.js';
import { takingsMail } from '../views/mails.js';
import { takingsCsv } from '../views/takingsCsv.js';
import { sendAtOnce } from '../workflows/mailing.js';

async function spreadsheetFor(req) {
  const { month } = req.input;
  await req.context.rateLimits.count('spreadsheetsPerUser', req.user.id);
  // Day by day, so that a large month holds up no other call.
  let content = takingsCsv(localeOf(req), { movements: [], isStart: true });
  for await (const movements of movementsOfEachDay(req.context.db, month)) {
    content += takingsCsv(localeOf(req), { movements });
  }
  return { filename: `paddlehatch-${month}.csv`, content };
}

export async function showTakings(req, res) {
  const { month } = req.input;
  res.json({ month, currencies: await loadTakings(req.context.db, month) });
}

export async function downloadTakings(req, res) {
  const { filename, content } = await spreadsheetFor(req);
  res.attachment(filename).send(content);
}

export async function mailTakings(req, res) {
  const { email } = await loadUser(req.context.db, req.user.id);
  const attachments = [await spreadsheetFor(req)];
  await sendAtOnce(req.context, {
    to: email,
    attachments,
    ...takingsMail(localeOf(req), req.input.month),
  });
  res.status(204).end();
}
