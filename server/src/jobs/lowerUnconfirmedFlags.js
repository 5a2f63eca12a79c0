import { subHours } from 'date-fns/subHours';

import { lapseFlag } from '../domain/beaches.js';
import { listGreenFlagsSetBefore } from '../models/alertCauses.js';
import { forEachRow } from './forEachRow.js';

const GREEN_FLAG_LIFE_HOURS = 36;

export async function lowerUnconfirmedFlags(context) {
  const { db, clock } = context;
  const now = clock.now();
  const unconfirmed = await listGreenFlagsSetBefore(db, subHours(now, GREEN_FLAG_LIFE_HOURS));
  await forEachRow(context, unconfirmed, ({ beachId, since }) =>
    db.transaction((tx) => lapseFlag(tx, { beachId, setAt: since, now })),
  );
}
