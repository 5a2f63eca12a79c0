import { addMinutes } from 'date-fns/addMinutes';

import { claimCardRemovals, deleteCardRemoval } from '../models/savedCards.js';
import { forAllRows } from './forEachRow.js';

export async function removeCardsAtGateway(context) {
  const { db, gateway, clock, logger } = context;
  const now = clock.now();
  const removals = await claimCardRemovals(db, { now, retryAt: addMinutes(now, 5) });

  await forAllRows(context, removals, async ({ id, userId, gatewayId }) => {
    try {
      await (gatewayId ? gateway.removeCard(gatewayId) : gateway.removePayer(userId));
    } catch (err) {
      logger.warn({ err }, 'card not removed yet');
      return;
    }
    await deleteCardRemoval(db, id);
  });
}
