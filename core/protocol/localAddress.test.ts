import { isLocalHost } from './localAddress';

test.each([
    ...['127.0.0.1', '10.0.0.1', '172.16.0.1', '172.31.255.254', '192.168.4.1', '169.254.10.2'],
    ...['localhost', 'scoreboard', 'Scoreboard.LOCAL', 'oval.club.local', 'scoreboard.local.', '2nd-oval'],
    ...['[::1]', '[fe80::1]', '[fd12:3456::1]'],
])('%s is local', (host) => expect(isLocalHost(host)).toBe(true));

test.each([
    ...['203.0.113.7', '11.0.0.1', '172.15.0.1', '172.32.0.1', '192.169.0.1', '0.0.0.0', '192.168.1.256'],
    ...['example.com', 'local.example.com', '192.168.1.1.example.com', 'scoreboard.local@example.com', '.local', ''],
    // A resolver reads each of these as an address that is not the one it seems to be.
    ...['010.0.0.1', '10.1', '3405803783', '0xcb007107'],
    ...['[2001:db8::1]', '[::ffff:203.0.113.7]', '[fd::1]'],
])('%s is not local', (host) => expect(isLocalHost(host)).toBe(false));
