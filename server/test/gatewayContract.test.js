import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { createTrial, GATEWAY_CONTRACT, startHyperswitchPeer } from '@paddlehatch/dev';

import { PaymentGateway } from '../src/services/PaymentGateway.js';
import { FakePaymentGateway, TEST_CARDS } from './support/FakePaymentGateway.js';

let peer;
beforeEach(async () => {
  peer = await startHyperswitchPeer();
});
afterEach(() => peer.close());

function onTheFake() {
  const gateway = new FakePaymentGateway();
  return {
    gateway,
    answerBankCheck: (paymentId, isApproved) => gateway.answerBankCheck(paymentId, isApproved),
  };
}

function onTheLookAlike() {
  return { gateway: new PaymentGateway(peer), answerBankCheck: peer.answerBankCheck };
}

describe.each([
  ['the fake', onTheFake],
  ['the look-alike', onTheLookAlike],
])('on %s', (_name, setUp) => {
  test.each(GATEWAY_CONTRACT)('$name', async ({ run, expected }) => {
    const outcomes = await run(createTrial({ ...setUp(), cards: TEST_CARDS }));
    expect(outcomes.map((outcome) => outcome.status)).toEqual(expected);
  });
});

describe('npm run check-gateway', () => {
  const check = (apiKey) =>
    promisify(execFile)(process.execPath, ['dev/gateway/check.js'], {
      env: { PAYMENTS_URL: peer.url, PAYMENTS_API_KEY: apiKey },
    });

  test('passes on a gateway that keeps the contract', async () => {
    const { stdout } = await check(peer.apiKey);
    expect(stdout.match(/^ok/gm)).toHaveLength(
      GATEWAY_CONTRACT.filter((step) => !step.needsPerson).length,
    );
  });

  test('fails with the gateway’s code on a wrong key', async () => {
    await expect(check('wrong')).rejects.toMatchObject({
      code: 1,
      stdout: expect.stringContaining('IR_01'),
    });
  });
});
