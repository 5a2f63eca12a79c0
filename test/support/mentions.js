import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Every match of the pattern in the source files under this folder of the project. */
export function mentions(folder, pattern) {
  const root = path.join(__dirname, '../..', folder);
  return readdirSync(root, { recursive: true })
    .filter((file) => /\.jsx?$/.test(file))
    .flatMap((file) => readFileSync(path.join(root, file), 'utf8').match(pattern) ?? []);
}
