import type { IncomingMessage, ServerResponse } from 'node:http';
import { extname } from 'node:path';

import sirv from 'sirv';

/** Expo puts a hash of a file's content in its name. */
const HASHED = /[.-][\da-f]{32}(@\dx)?\.\w+$/;

function isPlainRange(range: string): boolean {
    const [, start, end] = /^bytes=(\d{1,15})-(\d{0,15})$/.exec(range) ?? [];
    return start !== undefined && (!end || Number(start) <= Number(end));
}

type Serve = (path: string, request: IncomingMessage, response: ServerResponse, notFound: () => void) => void;

/** Serves the app's web build. A path that names no file is one of the app's screens. */
export function appFiles(folder: string): Serve {
    // `dev` looks for each file when it is asked for, so the app can be rebuilt under a running board.
    const serve = sirv(folder, {
        dev: true,
        etag: true,
        gzip: true,
        brotli: true,
        setHeaders(response, path) {
            if (HASHED.test(path)) response.setHeader('Cache-Control', 'public, max-age=31536000, immutable');
        },
    });
    return (path, request, response, notFound) => {
        // sirv throws on a backwards range, and leaves its file open if a download is cut.
        if (!isPlainRange(request.headers.range ?? '')) delete request.headers.range;
        response.on('pipe', (file) => {
            file.on('error', () => response.destroy());
            response.on('close', () => file.destroy());
        });
        if (extname(path) === '') request.url = '/';
        serve(request, response, notFound);
    };
}
