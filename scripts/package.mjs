/** Makes the tarball for a board's computer. It has no dependencies, so it installs with no internet. */
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildAll } from './bundles.mjs';
import { installPackages, npm, readJson, ROOT } from './project.mjs';

installPackages();
await buildAll();

const { name, version, description, license, bin, engines, files } = readJson('package.json');
const folder = mkdtempSync(join(tmpdir(), `${name}-`));
for (const file of files) cpSync(join(ROOT, file), join(folder, file), { recursive: true });
writeFileSync(
    join(folder, 'package.json'),
    JSON.stringify({ name, version, description, license, bin, engines }, null, 4),
);
npm(['pack', '--loglevel=warn', folder]);
rmSync(folder, { recursive: true });
