import { readAddress } from './address';

test.each([
    ['192.168.1.20', '7450', '192.168.1.20', 7450],
    ['  192.168.1.20\n', ' 8080 ', '192.168.1.20', 8080],
    ['192. 168. 1. 20', '', '192.168.1.20', 7450],
    ['192,168,001,020', '', '192.168.1.20', 7450],
    ['１９２．１６８．１．２０：８０', '', '192.168.1.20', 80],
    ['\u202a192.168.1.20\u200b', '', '192.168.1.20', 7450],
    ['192.168.1.20:8080', '7450', '192.168.1.20', 8080],
    ['192.168.1.20 : 8080.', 'junk', '192.168.1.20', 8080],
    ['192.168.1.1 80', '7450', '192.168.1.1', 80],
    ['192.168.1.20:', '81', '192.168.1.20', 81],
    ['Scoreboard.Local.', '', 'scoreboard.local', 7450],
    ['HTTP://scoreboard.local:7451/', '7450', 'scoreboard.local', 7451],
    ['http://scoreboard.local:7451/display?pin#top', '', 'scoreboard.local', 7451],
    ['Open the app at http://scoreboard.local:7451', '', 'scoreboard.local', 7451],
    ['http://[fe80::1]:7451/', '', '[fe80::1]', 7451],
])('%j with port %j is %s:%d', (typedHost, typedPort, host, port) => {
    expect(readAddress(typedHost, typedPort)).toEqual({ host, port });
});

test.each([
    ['', '', 'host', 'Enter an address'],
    ['main oval', '', 'host', 'Enter an address'],
    ['http://scoreboard.local@example.com/', '', 'host', 'Enter an address'],
    ['192.168.1', '', 'host', '192.168.1 is not four numbers from 0 to 255'],
    ['192.168.1.300', '', 'host', 'is not four numbers'],
    ['203.0.113.7', '', 'host', '203.0.113.7 is not on a local network'],
    ['https://example.com/?next=http://192.168.1.20', '', 'host', 'example.com is not on a local network'],
    ['192.168.1.20:70000', '7450', 'host', 'A port is a number'],
    ['192.168.1.20', '0', 'port', 'A port is a number'],
    ['192.168.1.20', 'abc', 'port', 'A port is a number'],
])('%j with port %j is refused beside the %s field', (typedHost, typedPort, field, error) => {
    expect(readAddress(typedHost, typedPort)).toEqual({ field, error: expect.stringContaining(error) });
});
