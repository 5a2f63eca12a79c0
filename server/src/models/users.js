import { CURRENT_TERMS_VERSION } from './termsVersions.js';

const USER = `id, email, email AS auth_subject, name, phone, role, language, adults, children,
  terms_version, terms_accepted_at, deletion_requested_at, name IS NOT NULL AS registered,
  coalesce(terms_version = ${CURRENT_TERMS_VERSION}, false) AS terms_current`;

/** What an operator sees of the user `u`. */
export const RENTER_JSON = `json_build_object(
  'id', u.id, 'name', u.name, 'phone', u.phone, 'email', u.email)`;

export function userById(db, id) {
  return db.row(`SELECT ${USER} FROM users WHERE id = $1`, [id]);
}

/** Taken before any locker's lock, never after one. Nothing, for a deleted account. */
export function lockUser(tx, id) {
  return tx.row(
    `SELECT ${USER} FROM users WHERE id = $1 AND deletion_requested_at IS NULL FOR NO KEY UPDATE`,
    [id],
  );
}

/** The account of this address, which is made if there is none. */
export function accountFor(db, { email, language }) {
  return db.row(
    `INSERT INTO users (email, language) VALUES ($1, $2)
     ON CONFLICT (email) WHERE deletion_requested_at IS NULL DO UPDATE SET email = $1
     RETURNING ${USER}`,
    [email, language],
  );
}

export function saveRole(db, email, role) {
  return db.row(
    'UPDATE users SET role = $2 WHERE email = $1 AND deletion_requested_at IS NULL RETURNING id',
    [email, role],
  );
}

export async function saveLanguage(db, id, language) {
  await db.rows('UPDATE users SET language = $2 WHERE id = $1 AND language <> $2', [id, language]);
}

export function saveProfile(db, id, { name, phone, adults, children }) {
  return db.row(
    `UPDATE users SET name = $2, phone = $3, adults = $4, children = $5 WHERE id = $1
     RETURNING ${USER}`,
    [id, name, phone, adults, children],
  );
}

/** Nothing, unless `version` is the current one. */
export function saveTermsAcceptance(db, id, version, now) {
  return db.row(
    `UPDATE users SET terms_version = $2, terms_accepted_at = $3
     WHERE id = $1 AND $2 = ${CURRENT_TERMS_VERSION} RETURNING ${USER}`,
    [id, version, now],
  );
}

export async function operatorIds(db) {
  const operators = await db.rows(`SELECT id FROM users WHERE role = 'operator'`);
  return operators.map((operator) => operator.id);
}

export async function markForDeletion(tx, id, now) {
  await tx.rows(`UPDATE users SET deletion_requested_at = $2, role = 'renter' WHERE id = $1`, [
    id,
    now,
  ]);
}

/** Blanks the accounts whose deletion was asked for by then, and gives their ids. */
export async function eraseUsers(tx, requestedBy) {
  const erased = await tx.rows(
    `UPDATE users SET email = NULL, name = NULL, phone = NULL, adults = NULL, children = NULL
     WHERE deletion_requested_at <= $1 AND email IS NOT NULL RETURNING id`,
    [requestedBy],
  );
  return erased.map((user) => user.id);
}
