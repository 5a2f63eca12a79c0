import { findOrAbandonRequest } from '../domain/payment/ordering.js';
import { findPayment } from '../models/payments.js';
import { orNotFound, requireOwner } from '../utils/Refusal.js';
import { cancelPayment, refreshPayment, replyForPayment } from '../workflows/charging.js';

export async function showPayment(req, res) {
  const { db } = req.context;
  const payment = await findPayment(db, req.input.id);
  requireOwner(payment, req.user.id);
  const { status, body } = await replyForPayment(db, await refreshPayment(req.context, payment));
  res.status(status).json(body);
}

export async function abandonPayment(req, res) {
  const { db, clock } = req.context;
  const payment = await db.transaction((tx) =>
    findOrAbandonRequest(tx, { requestId: req.input.id, userId: req.user.id, now: clock.now() }),
  );
  const cancelled = await cancelPayment(req.context, orNotFound(payment), { giveUpHold: true });
  const { status, body } = await replyForPayment(db, cancelled);
  res.status(status).json(body);
}
