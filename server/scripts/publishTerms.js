import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { freeText } from '@paddlehatch/rules';
import { z } from 'zod';

import { publishTerms } from '../src/domain/terms.js';
import { readInput } from '../src/utils/readInput.js';
import { runCommand } from './runCommand.js';

const termsInput = z.object({
  version: freeText(40, 'invalid_input').min(1),
  text: freeText(200_000, 'invalid_input').min(1),
  url: z.httpUrl().optional(),
});

await runCommand(
  { usage: 'publish-terms -- VERSION FILE [URL]', argumentCount: 2 },
  async (context, version, file, url) => {
    // npm runs scripts in the project's root, and names the caller's folder in INIT_CWD.
    const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? '.', file));
    // UTF-16 can pass for UTF-8, but for its zeros.
    if (!isUtf8(bytes) || bytes.includes(0)) {
      throw new Error(`${file} cannot be read, so nothing is published. Save it as UTF-8.`);
    }
    const text = new TextDecoder().decode(bytes).replaceAll('\r\n', '\n');
    const terms = readInput(termsInput, { version, text, url });
    await publishTerms(context.db, { ...terms, now: context.clock.now() });
    return `Terms ${version} are published. Renters accept them before their next booking.`;
  },
);
