export {
  FakePaymentGateway,
  TEST_CARDS,
} from '@paddlehatch/server/test/support/FakePaymentGateway.js';
