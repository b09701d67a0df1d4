import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { afterTest, newBoard } from '../test/boardsForTests';
import { loopback } from '../test/phone';
import { newRelay } from '../test/phonesForTests';
import { until } from '../test/rawPhone';

import { scan, subnetHosts } from './scan';

async function newServer(listener: RequestListener) {
    const server = createServer(listener);
    await once(server.listen(0, '127.0.0.1'), 'listening');
    afterTest(() => server.close().closeAllConnections());
    return loopback(server.address() as AddressInfo);
}

describe('a subnet', () => {
    test('is swept nearest first, without the phone, the network or the broadcast address', () => {
        const hosts = subnetHosts({ address: '192.168.1.20', mask: '255.255.255.0' });
        expect(hosts.slice(0, 2)).toEqual(['192.168.1.19', '192.168.1.21']);
        const wanted = Array.from({ length: 254 }, (_, index) => `192.168.1.${index + 1}`);
        expect(new Set(hosts)).toEqual(new Set(wanted.filter((host) => host !== '192.168.1.20')));
    });

    test('that is small is never overrun', () => {
        expect(subnetHosts({ address: '172.20.10.5', mask: '255.255.255.252' })).toEqual(['172.20.10.6']);
    });

    test('that is huge is swept only in the phone’s own block', () => {
        const hosts = subnetHosts({ address: '10.7.9.3', mask: '255.0.0.0' });
        expect(hosts).toHaveLength(1021);
        expect(hosts.filter((host) => !/^10\.7\.(8|9|10|11)\./.test(host))).toEqual([]);
    });

    test.each([
        ['203.0.113.7', '255.255.255.0'],
        ['fe80::1', '255.255.255.0'],
        ['192.168.1.20', '255.255.255.255'],
        ['192.168.1.20', 'ffff::'],
    ])('of %s with mask %s has nothing to sweep', (address, mask) => {
        expect(subnetHosts({ address, mask })).toEqual([]);
    });
});

test('a scan lists each board once, passes over other servers, and reports its progress', async () => {
    const [oval, court] = await Promise.all(['Oval', 'Court'].map((name) => newBoard({ args: ['--name', name] })));
    const others = await Promise.all([
        newServer((_, response) => response.end('<h1>Printer</h1>')),
        newServer((_, response) => response.end('{"name":"Router"}')),
        newServer((_, response) => response.writeHead(302, { location: '/elsewhere' }).end()),
        newServer(() => undefined),
    ]);
    const fractions: number[] = [];
    const addresses = [...others, ...[oval, oval, court, await newRelay(court)].map(loopback)];
    const found = await scan(addresses, { onProgress: (fraction) => fractions.push(fraction) });
    expect(found.map(({ name }) => name).sort()).toEqual(['Court', 'Oval']);
    expect(found).toContainEqual(expect.objectContaining({ ...loopback(oval), widthPx: 128, colourType: 'full' }));
    expect(fractions).toEqual([1, 2, 3, 4, 5, 6, 7].map((asked) => asked / 7));
});

test('a scan asks 32 addresses at a time, and none once it is cancelled', async () => {
    let asked = 0;
    const addresses = await Promise.all(Array.from({ length: 40 }, () => newServer(() => asked++)));
    const [controller, onProgress] = [new AbortController(), jest.fn()];
    const scanning = scan(addresses, { signal: controller.signal, onProgress });
    await until(() => asked >= 32);
    controller.abort();
    expect(await scanning).toEqual([]);
    expect(asked).toBe(32);
    expect(onProgress).not.toHaveBeenCalled();
});

test('a scan asks nothing of an address that is not local', async () => {
    const fetching = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No socket in this test'));
    afterTest(() => fetching.mockRestore());
    expect(await scan([{ host: 'board.example', port: 7450 }])).toEqual([]);
    expect(fetching).not.toHaveBeenCalled();
});
