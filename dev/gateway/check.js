// Usage: npm run check-gateway. docs/deploying.md names the settings.
import { PaymentGateway } from '@paddlehatch/server/src/services/PaymentGateway.js';

import { TEST_CARDS } from '../standIns/paymentGateway.js';
import { createTrial, GATEWAY_CONTRACT } from './contract.js';

const { env } = process;
if (!env.PAYMENTS_URL || !env.PAYMENTS_API_KEY) {
  console.error('Set PAYMENTS_URL and PAYMENTS_API_KEY to those of your sandbox.');
  process.exit(1);
}

const gateway = new PaymentGateway({ url: env.PAYMENTS_URL, apiKey: env.PAYMENTS_API_KEY });
const cards = {
  paid: env.CHECK_CARD_PAID ?? TEST_CARDS.paid,
  declined: env.CHECK_CARD_DECLINED ?? TEST_CARDS.declined,
  bankCheck: env.CHECK_CARD_BANK_CHECK ?? TEST_CARDS.bankCheck,
};

/** Returns what went wrong, or null. */
async function problemWith({ run, expected }) {
  try {
    const outcomes = await run(createTrial({ gateway, cards, currency: env.CHECK_CURRENCY }));
    if (outcomes.every(({ status }, index) => status === expected[index])) return null;
    const got = outcomes.map(({ status, code }) => (code ? `${status} (${code})` : status));
    return `expected ${expected.join(', ')}, and got ${got.join(', ')}`;
  } catch (error) {
    return error.message;
  }
}

for (const step of GATEWAY_CONTRACT) {
  if (step.needsPerson) {
    console.log(`by hand  ${step.name}`);
    continue;
  }
  const problem = await problemWith(step);
  console.log(problem ? `FAILED   ${step.name}: ${problem}` : `ok       ${step.name}`);
  if (problem) process.exitCode = 1;
}
