import { doorLink, rentNowRefusal } from '@paddlehatch/rules';

import { toMapBeach, toMapLockers } from '../domain/map.js';
import { findLockerByCode } from '../models/lockers.js';
import { findPayment } from '../models/payments.js';
import { localeOf } from '../utils/locale.js';
import { networkOf } from '../utils/network.js';
import { orNotFound } from '../utils/Refusal.js';
import { androidAssetLinks, appleSiteAssociation } from '../views/appLinks.js';
import { doorLabel } from '../views/doorLabel.js';
import { doorPage } from '../views/doorPage.js';
import { backFromBankPage, handOverPage } from '../views/pages.js';
import { refreshPayment } from '../workflows/charging.js';

export async function showDoorPage(req, res) {
  const { db, clock, apps } = req.context;
  const now = clock.now();
  const row = orNotFound(await findLockerByCode(db, req.input.code));
  const [locker] = await toMapLockers(db, { rows: [row], now });
  const beach = toMapBeach(row.beach, now);
  const refusal = rentNowRefusal({ locker, beach }, now);
  res.send(doorPage(localeOf(req), { locker, beach, refusal, stores: apps }));
}

export function showAppleLinks(req, res) {
  const { apps } = req.context;
  orNotFound(apps.iosAppId);
  res.json(appleSiteAssociation(apps));
}

export function showAndroidLinks(req, res) {
  const { apps } = req.context;
  orNotFound(apps.androidFingerprints);
  res.json(androidAssetLinks(apps));
}

/** Public, so that any browser can print it: it holds only what is on the door anyway. */
export async function printDoorLabel(req, res) {
  const { db, rateLimits, publicUrl } = req.context;
  await rateLimits.count('labelsPerIp', networkOf(req));
  const locker = orNotFound(await findLockerByCode(db, req.input.code));
  res.type('pdf').send(await doorLabel(locker, doorLink(publicUrl, locker.code)));
}

/** The bank's redirect is only a hint to look: nothing in its query is read. */
export async function returnFromBank(req, res) {
  const payment = orNotFound(await findPayment(req.context.db, req.input.id));
  await refreshPayment(req.context, payment);
  res.send(backFromBankPage(localeOf(req)));
}

export function openRentalInApp(req, res) {
  res.send(handOverPage(localeOf(req), `operator/rentals/${req.input.id}`));
}
