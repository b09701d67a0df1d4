import { type AddressInfo, isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';

import { isLocalHost } from '../core/protocol/localAddress';

import { computerName } from './flags';

/** Where the app can be opened. The `.local` name is first: a browser keeps its data by address, and that one stays. */
export function appAddresses({ address, port }: AddressInfo): string[] {
    const everyHost = (): string[] => [
        `${computerName().toLowerCase()}.local`,
        ...Object.values(networkInterfaces())
            .flatMap((addresses) => addresses ?? [])
            .filter(({ family, internal }) => family === 'IPv4' && !internal)
            .map((found) => found.address),
        'localhost',
    ];
    const isEverywhere = address === '::' || address === '0.0.0.0';
    const hosts = isEverywhere ? everyHost().filter(isLocalHost) : [isIPv6(address) ? `[${address}]` : address];
    return hosts.map((host) => `http://${host}:${port}`);
}
