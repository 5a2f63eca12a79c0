// A program of its own, because Jest cannot load a PDF reader. It reads standard input.
import { buffer } from 'node:stream/consumers';

import { extractText } from 'unpdf';

const { text } = await extractText(new Uint8Array(await buffer(process.stdin)), {
  mergePages: true,
});
console.log(text.replace(/\s+/g, ' '));
