// Builds everything under generated/ that is missing or older than what it is made from.
// Each module in generate/ exports `output`, `inputs` (files or folders) and `build()`.
import { mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const GENERATORS = 'scripts/generate';

function changedAt(path) {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  return Math.max(...readdirSync(path).map((name) => changedAt(join(path, name))));
}

for (const name of readdirSync(GENERATORS)) {
  const { output, inputs, build } = await import(`./generate/${name}`);
  const sources = [join(GENERATORS, name), 'package.json', ...inputs];
  if (sources.every((source) => changedAt(source) < changedAt(output))) continue;
  mkdirSync(dirname(output), { recursive: true });
  writeFileSync(output, await build());
}
