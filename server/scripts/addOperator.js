import { emailInput } from '@paddlehatch/rules';

import { addOperator } from '../src/controllers/roles.js';
import { readInput } from '../src/utils/readInput.js';
import { runCommand } from './runCommand.js';

await runCommand({ usage: 'add-operator -- EMAIL', argumentCount: 1 }, async (context, typed) => {
  const email = readInput(emailInput, typed);
  await addOperator(context, { email });
  return `${email} is an operator.`;
});
