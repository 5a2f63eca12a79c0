import { domainToUnicode } from 'node:url';

/** Sign-in spells xn--caada-pta.example as cañada.example, so the stored addresses must too. */
export async function up({ db }) {
  const users = await db.select(`SELECT id, email FROM users WHERE email LIKE '%@%xn--%'`);
  for (const { id, email } of users) {
    const readable = email.replace(/[^@]+$/, (domain) => domainToUnicode(domain) || domain);
    await db.query('UPDATE users SET email = $2 WHERE id = $1', [id, readable]);
  }
}
