import { revokeOperatorRole } from '../src/domain/accounts.js';
import { accountEmailInput } from '../src/routes/schemas.js';
import { readInput } from '../src/utils/readInput.js';
import { runCommand } from './runCommand.js';

await runCommand(
  { usage: 'remove-operator -- EMAIL', argumentCount: 1 },
  async (context, typed) => {
    const email = readInput(accountEmailInput, typed);
    await revokeOperatorRole(context.db, email);
    return `${email} is no longer an operator.`;
  },
);
