import { grantOperatorRole } from '@paddlehatch/server/src/domain/accounts.js';
import { publishTerms } from '@paddlehatch/server/src/domain/terms.js';
import { startSession } from '@paddlehatch/server/src/workflows/sessions.js';

import { createCaller } from './apiCaller.js';

export async function addTerms(world, { version, text = `The Terms, version ${version}.`, url }) {
  await publishTerms(world.db, { version, text, url, now: world.clock.now() });
  world.termsVersion = version;
}

/** Returns a caller with a session of its own. No sign-in code is mailed. */
export async function signInAs(world, email) {
  const { user, token } = await startSession(world.server.context, { email, language: 'en-GB' });
  return { id: user.id, email, ...createCaller(world.server.url, token) };
}

export async function addRenter(world, { email, ...details } = {}) {
  world.renterCount += 1;
  const renter = await signInAs(world, email ?? `renter${world.renterCount}@example.com`);
  const profile = await renter.put('/me/registration', {
    name: 'Ana Ruiz',
    phone: `+34${612_000_000 + world.renterCount}`,
    adults: 2,
    children: 0,
    termsVersion: world.termsVersion,
    ...details,
  });
  return { ...profile, ...renter };
}

export async function addOperator(world, email) {
  await grantOperatorRole(world.db, email);
  return withOperatorCalls(await addRenter(world, { email, name: 'Olga Marín' }));
}

export function withOperatorCalls(operator) {
  return {
    ...operator,
    async openAlerts(kind) {
      const { alerts } = await operator.get('/alerts');
      return alerts.filter((alert) => !kind || alert.kind === kind);
    },
    async openReports() {
      const { reports } = await operator.get('/reports');
      return reports;
    },
  };
}
