/** npm runs this to pack, or to install from a git URL or a folder. A checkout's own install builds nothing. */
import { realpathSync } from 'node:fs';
import { sep } from 'node:path';

import { buildAll } from './bundles.mjs';
import { installPackages, ROOT } from './project.mjs';

const isInCheckout = (realpathSync(process.env.INIT_CWD ?? ROOT) + sep).startsWith(ROOT);

if (!isInCheckout || process.env.npm_config_global === 'true' || process.env.npm_command === 'pack') {
    installPackages();
    await buildAll();
}
