/** Replaces any earlier code for the address. */
export async function saveSignInCode(db, { emailHash, codeHash, tries, expiresAt }) {
  await db.rows(
    `INSERT INTO sign_in_codes VALUES ($1, $2, $3, $4)
     ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, tries_left = $3, expires_at = $4`,
    [emailHash, codeHash, tries, expiresAt],
  );
}

/** One statement compares and counts, so tries that arrive together are counted one by one. */
export async function trySignInCode(db, { emailHash, codeHash, now }) {
  const attempt = await db.row(
    `UPDATE sign_in_codes SET tries_left = CASE WHEN code_hash = $2 THEN 0 ELSE tries_left - 1 END
     WHERE email_hash = $1 AND tries_left > 0 AND expires_at > $3
     RETURNING code_hash = $2 AS is_right`,
    [emailHash, codeHash, now],
  );
  return Boolean(attempt?.isRight);
}

export async function purgeSignInCodes(db, now) {
  await db.rows('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
}
