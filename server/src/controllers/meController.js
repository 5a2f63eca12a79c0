import { closeAccount, loadUser, requireRegistered } from '../domain/accounts.js';
import { recordTermsAcceptance } from '../domain/terms.js';
import { listPaymentsOfUser } from '../models/payments.js';
import { deleteSavedCard, listSavedCards } from '../models/savedCards.js';
import { markLessonSeen, updateLanguage, updateProfile } from '../models/users.js';
import { localeOf } from '../utils/locale.js';
import { pageBounds, paged } from '../utils/paging.js';
import { orNotFound } from '../utils/Refusal.js';
import { paymentView, savedCardView } from '../views/payment.js';
import { afterUnlockSettles } from '../workflows/unlocking.js';

/** The app asks for this at each start, which keeps mail in the phone's language. */
export async function showProfile(req, res) {
  const { db } = req.context;
  await updateLanguage(db, { userId: req.user.id, language: localeOf(req) });
  res.json(await loadUser(db, req.user.id));
}

export async function editProfile(req, res) {
  const { db } = req.context;
  await requireRegistered(db, req.user.id);
  await updateProfile(db, { ...req.input, userId: req.user.id });
  res.json(await loadUser(db, req.user.id));
}

export async function deleteAccount(req, res) {
  const { db, clock } = req.context;
  await afterUnlockSettles(req.context, () =>
    db.transaction((tx) =>
      closeAccount(tx, { userId: req.user.id, isOperator: req.user.role === 'operator', clock }),
    ),
  );
  res.status(204).end();
}

export async function register(req, res) {
  const { db, clock } = req.context;
  const { termsVersion, ...profile } = req.input;
  const userId = req.user.id;
  await db.transaction(async (tx) => {
    await recordTermsAcceptance(tx, { userId, termsVersion, now: clock.now() });
    await updateProfile(tx, { ...profile, userId });
  });
  res.json(await loadUser(db, userId));
}

export async function acceptTerms(req, res) {
  const { db, clock } = req.context;
  await recordTermsAcceptance(db, { ...req.input, userId: req.user.id, now: clock.now() });
  res.json(await loadUser(db, req.user.id));
}

export async function recordLessonSeen(req, res) {
  const { db, clock } = req.context;
  await markLessonSeen(db, { userId: req.user.id, now: clock.now() });
  res.json(await loadUser(db, req.user.id));
}

export async function listPayments(req, res) {
  const { page } = req.input;
  const rows = await listPaymentsOfUser(req.context.db, {
    userId: req.user.id,
    ...pageBounds(page),
  });
  res.json(paged('payments', rows.map(paymentView), page));
}

export async function listCards(req, res) {
  const cards = await listSavedCards(req.context.db, req.user.id);
  res.json({ cards: cards.map(savedCardView) });
}

export async function removeCard(req, res) {
  const { db, clock } = req.context;
  orNotFound(
    await deleteSavedCard(db, { cardId: req.input.id, userId: req.user.id, now: clock.now() }),
  );
  res.status(204).end();
}
