import { buildAll } from './bundles.mjs';
import { installChromium, installPackages, tool } from './project.mjs';

installPackages();
const env = { CHROMIUM_PATH: await installChromium() };
await buildAll();
tool('jest', [], { env });
tool('playwright', ['test'], { env });
