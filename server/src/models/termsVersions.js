export function findCurrentTerms(db) {
  return db.row(
    'SELECT version, text, url, published_at FROM terms_versions ORDER BY sequence DESC LIMIT 1',
  );
}

/** Returns undefined if the version exists: what people have accepted never changes. */
export function insertTerms(db, { version, text, url, now }) {
  return db.row(
    `INSERT INTO terms_versions (version, text, url, published_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING RETURNING version`,
    [version, text, url, now],
  );
}
