import { pathToFileURL } from 'node:url';

import { BOARD_PROGRAM, buildAll } from './bundles.mjs';
import { installPackages } from './project.mjs';

// npm passes a signal only to the shell that it started, which would leave the board running and holding its port.
const shell = process.ppid;
if (process.env.npm_lifecycle_event)
    setInterval(() => process.ppid === shell || process.kill(process.pid), 200).unref();

installPackages();
await buildAll();
// npm moves to the project's folder, but a relative --data means the one that the user is in.
process.chdir(process.env.INIT_CWD ?? '.');
// The board runs in this process, so it gets the flags and the signals.
await import(pathToFileURL(BOARD_PROGRAM).href);
