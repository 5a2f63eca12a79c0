const SELECT_USERS = `
  SELECT users.*,
    (SELECT version FROM terms_versions ORDER BY sequence DESC LIMIT 1) AS current_terms_version
  FROM users`;

/** The ids of the user in the first parameter, and of deleted accounts that still have that email. */
export const ACCOUNTS_OF_SAME_EMAIL =
  'SELECT id FROM users WHERE email = (SELECT email FROM users WHERE id = $1)';

export function findUser(db, userId) {
  return db.row(`${SELECT_USERS} WHERE id = $1`, [userId]);
}

/** Taken before any locker's lock, never after one. Returns undefined for a deleted account. */
export function lockUser(tx, userId) {
  return tx.row(
    `${SELECT_USERS} WHERE id = $1 AND deletion_requested_at IS NULL FOR NO KEY UPDATE`,
    [userId],
  );
}

/** A new account takes over the block of a deleted one with the same email. */
export function findOrInsertUser(db, { email, language }) {
  return db.row(
    `INSERT INTO users (email, language, blocked)
     VALUES ($1, $2, EXISTS (SELECT FROM users WHERE email = $1 AND blocked))
     ON CONFLICT (email) WHERE deletion_requested_at IS NULL DO UPDATE SET email = $1
     RETURNING id, role`,
    [email, language],
  );
}

export async function updateBlocked(tx, { userId, blocked }) {
  await tx.rows(`UPDATE users SET blocked = $2 WHERE id IN (${ACCOUNTS_OF_SAME_EMAIL})`, [
    userId,
    blocked,
  ]);
}

/** Returns their ids. */
export async function lockOperators(tx) {
  const operators = await tx.rows(
    `SELECT id FROM users WHERE role = 'operator' ORDER BY id FOR NO KEY UPDATE`,
  );
  return operators.map((operator) => operator.id);
}

/** Taken before the locker's lock. */
export async function lockRenterOfBooking(tx, bookingId) {
  await tx.rows(
    'SELECT FROM users WHERE id = (SELECT user_id FROM bookings WHERE id = $1) FOR NO KEY UPDATE',
    [bookingId],
  );
}

/** At most 50 people, whose email, name or phone matches its LIKE pattern. */
export async function searchUserIds(db, { textPattern, phonePattern }) {
  const users = await db.rows(
    `SELECT id FROM users WHERE email LIKE $1 OR fold(name) LIKE fold($1) OR phone LIKE $2
     ORDER BY length(email) LIMIT 50`,
    [textPattern, phonePattern],
  );
  return users.map((user) => user.id);
}

export async function listOperatorIds(db) {
  const operators = await db.rows(`SELECT id FROM users WHERE role = 'operator'`);
  return operators.map((operator) => operator.id);
}

/** Returns undefined if nobody has this email. */
export function updateRole(db, { email, role }) {
  return db.row(
    'UPDATE users SET role = $2 WHERE email = $1 AND deletion_requested_at IS NULL RETURNING id',
    [email, role],
  );
}

export async function updateLanguage(db, { userId, language }) {
  await db.rows('UPDATE users SET language = $2 WHERE id = $1 AND language <> $2', [
    userId,
    language,
  ]);
}

export async function markSignedIn(db, { userId, language, now }) {
  await db.rows('UPDATE users SET language = $2, signed_in_at = $3 WHERE id = $1', [
    userId,
    language,
    now,
  ]);
}

export async function markLessonSeen(db, { userId, now }) {
  await db.rows('UPDATE users SET lesson_seen_at = $2 WHERE id = $1 AND lesson_seen_at IS NULL', [
    userId,
    now,
  ]);
}

export async function updateProfile(db, { userId, name, phone, adults, children }) {
  await db.rows(
    'UPDATE users SET name = $2, phone = $3, adults = $4, children = $5 WHERE id = $1',
    [userId, name, phone, adults, children],
  );
}

export async function markTermsAccepted(db, { userId, termsVersion, now }) {
  await db.rows('UPDATE users SET terms_version = $2, terms_accepted_at = $3 WHERE id = $1', [
    userId,
    termsVersion,
    now,
  ]);
}

export async function markForDeletion(tx, { userId, now }) {
  await tx.rows(`UPDATE users SET deletion_requested_at = $2, role = 'renter' WHERE id = $1`, [
    userId,
    now,
  ]);
}

/** Blanks the accounts that were deleted, or left unregistered, by then. Returns their ids. */
export async function eraseUsers(tx, { deletedBy, unregisteredSince, now }) {
  const erased = await tx.rows(
    `UPDATE users SET email = NULL, name = NULL, phone = NULL, adults = NULL, children = NULL,
       deletion_requested_at = coalesce(deletion_requested_at, $3)
     WHERE email IS NOT NULL
       AND (deletion_requested_at <= $1 OR name IS NULL AND role = 'renter' AND signed_in_at <= $2)
     RETURNING id`,
    [deletedBy, unregisteredSince, now],
  );
  return erased.map((user) => user.id);
}
