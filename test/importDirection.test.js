import { Linter } from 'eslint';

import config from '../eslint.config.js';

function brokenRules(file, source) {
  const importRules = config.filter((block) => block.rules?.['no-restricted-imports']);
  return new Linter()
    .verify(`import '${source}';`, importRules, file)
    .map((problem) => problem.ruleId);
}

test.each([
  ['server/src/models/a.js', '../domain/slots.js'],
  ['server/src/domain/booking/a.js', '../../services/mailer.js'],
  ['server/src/domain/booking/a.js', '../../models/bookingStates.js'],
  ['server/src/controllers/a.js', './meController.js'],
  ['server/src/createServer.js', '@paddlehatch/dev'],
  ['app/src/hooks/a.js', '../navigation/linking'],
  ['app/src/components/ui/a.js', '../rental/RangeDial'],
  ['app/src/screens/map/a.js', '@tanstack/react-query'],
  ['app/src/tracking/a.js', 'expo-location'],
  ['rules/src/a.js', '../../server/src/utils/Refusal.js'],
  ['dev/a.js', '../server/test/support/routes.js'],
  ['bench/a.js', '../app/test/support/gestures'],
])('%s may not import %s', (file, source) => {
  expect(brokenRules(file, source)).toEqual(['no-restricted-imports']);
});

test.each([
  ['server/src/domain/a.js', '../models/users.js'],
  ['app/src/screens/map/a.js', '../../queries/lockers'],
])('%s may import %s', (file, source) => {
  expect(brokenRules(file, source)).toEqual([]);
});
