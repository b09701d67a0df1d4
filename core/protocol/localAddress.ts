const IPV4 = /^(0|[1-9]\d{0,2})\.(0|[1-9]\d{0,2})\.(0|[1-9]\d{0,2})\.(0|[1-9]\d{0,2})$/;
const LABEL = /^[a-z0-9_]([a-z0-9_-]*[a-z0-9_])?$/;
/** Resolvers read a name such as `134744072` or `0x8080808` as an address. */
const NUMBER = /^(\d+|0x[\da-f]*)$/;

function isLocalIpv4(octets: number[]): boolean {
    const [a = 0, b = 0] = octets;
    return (
        octets.every((octet) => octet <= 255) &&
        (a === 127 ||
            a === 10 ||
            (a === 172 && b >= 16 && b <= 31) ||
            (a === 192 && b === 168) ||
            (a === 169 && b === 254))
    );
}

/**
 * Whether a URL's host name is on a local network: loopback, a private or link-local address, a `.local` name or a
 * single label. The phone dials nothing else, and a board answers to nothing else.
 */
export function isLocalHost(hostname: string): boolean {
    const host = hostname.toLowerCase().replace(/\.$/, '');
    if (host.startsWith('[')) return /^\[(::1|(f[cd][\da-f]{2}|fe[89ab][\da-f]):[\da-f:]*)\]$/.test(host);
    const octets = IPV4.exec(host);
    if (octets) return isLocalIpv4(octets.slice(1).map(Number));
    const labels = host.split('.');
    if (!labels.every((label) => LABEL.test(label))) return false;
    return labels.length === 1 ? !NUMBER.test(host) : labels.at(-1) === 'local';
}
