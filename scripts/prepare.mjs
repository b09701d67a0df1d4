/** npm runs this to pack, or to install from a git URL or a folder. A checkout's own install builds nothing. */
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join, sep } from 'node:path';

import { buildAll } from './bundles.mjs';
import { installPackages, readJson, ROOT } from './project.mjs';

const isGlobal = process.env.npm_config_global === 'true';
const isInCheckout = (realpathSync(process.env.INIT_CWD ?? ROOT) + sep).startsWith(ROOT);
// For a git URL, npm first runs an install inside its clone, with this set, and then calls here again to pack it.
const isInstallInClone = Boolean(process.env._PACOTE_NO_PREPARE_);

/** Under --global, that install replaces the package's folder with a link to the clone, which npm then deletes. */
function unlinkClone() {
    const folder = join(process.env.npm_config_global_prefix, 'lib', 'node_modules', readJson('package.json').name);
    if (!existsSync(folder) || realpathSync(folder) + sep !== ROOT) return;
    unlinkSync(folder);
    mkdirSync(folder);
}

if (isInstallInClone) {
    if (isGlobal) unlinkClone();
} else if (!isInCheckout || isGlobal || process.env.npm_command === 'pack') {
    installPackages();
    await buildAll();
}
