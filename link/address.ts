import { DEFAULT_PORT, portSchema } from '../core/model/board';
import { typedNumber } from '../core/model/fields';
import { isLocalHost } from '../core/protocol/localAddress';

export interface Address {
    host: string;
    port: number;
}

export type TypedAddress = Address | { field: 'host' | 'port'; error: string };

const ADDRESS = /^(?:[a-z]+:\/\/)?(\[[\da-f:]+\]|[^:/?#@[\]]+)(?::(\d*))?(?:[/?#].*)?$/;

/** `192,168,001,020` as `192.168.1.20`: number pads offer a comma, and labels on equipment pad with zeros. */
const tidyNumbers = (host: string): string =>
    /^\d+([.,]\d+){3}$/.test(host) ? host.split(/[.,]/).map(Number).join('.') : host;

/** Reads an address as people type or paste it. A port inside it beats the port field. */
export function readAddress(typedHost: string, typedPort: string): TypedAddress {
    const text = typedHost
        .normalize('NFKC')
        .replace(/[\s\u200b-\u200f\ufeff]/g, '')
        .toLowerCase();
    const [, name, ownPort] = ADDRESS.exec(text) ?? [];
    if (name === undefined)
        return { field: 'host', error: 'Enter an address such as 192.168.1.20 or scoreboard.local' };
    const host = tidyNumbers(name.replace(/\.$/, ''));
    if (!isLocalHost(host)) {
        return { field: 'host', error: `${host} is not on a local network. Use the address that the board prints.` };
    }
    const port = typedNumber(portSchema).safeParse(ownPort || typedPort.trim() || String(DEFAULT_PORT)).data;
    return port ? { host, port } : { field: ownPort ? 'host' : 'port', error: 'A port is a number from 1 to 65535' };
}

export const addressText = ({ host, port }: Address): string => `${host}:${port}`;
