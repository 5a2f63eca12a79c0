import {
  acknowledgeByOperator,
  dismissByOperator,
  loadOpenAlerts,
} from '../domain/alerts/handling.js';
import { pageBounds, paged } from '../utils/paging.js';

export async function listAlerts(req, res) {
  const { page } = req.input;
  const alerts = await loadOpenAlerts(req.context.db, pageBounds(page));
  res.json(paged('alerts', alerts, page));
}

export async function acknowledgeAlert(req, res) {
  const { db, clock } = req.context;
  await db.transaction((tx) =>
    acknowledgeByOperator(tx, { alertId: req.input.id, actorId: req.user.id, now: clock.now() }),
  );
  res.status(204).end();
}

export async function dismissAlert(req, res) {
  const { db, clock } = req.context;
  await db.transaction((tx) =>
    dismissByOperator(tx, { alertId: req.input.id, actorId: req.user.id, now: clock.now() }),
  );
  res.status(204).end();
}
