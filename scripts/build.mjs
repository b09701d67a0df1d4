import { buildAll, buildBoard, buildWeb } from './bundles.mjs';
import { installPackages } from './project.mjs';

const build = { all: buildAll, board: buildBoard, web: buildWeb }[process.argv[2] ?? 'all'];
if (!build) {
    console.error('Usage: npm run build [-- board | web]');
    process.exit(1);
}
installPackages();
await build();
