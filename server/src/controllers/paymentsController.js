import { findPayment } from '../models/payments.js';
import { requireOwner } from '../utils/Refusal.js';
import { giveUpPayment, refreshPayment, replyForPayment } from '../workflows/charging.js';

export async function showPayment(req, res) {
  const { db } = req.context;
  const payment = await findPayment(db, req.input.id);
  requireOwner(payment, req.user.id);
  const { status, body } = await replyForPayment(db, await refreshPayment(req.context, payment));
  res.status(status).json(body);
}

export async function abandonPayment(req, res) {
  const { db } = req.context;
  const payment = await findPayment(db, req.input.id);
  requireOwner(payment, req.user.id);
  const { status, body } = await replyForPayment(db, await giveUpPayment(req.context, payment));
  res.status(status).json(body);
}
