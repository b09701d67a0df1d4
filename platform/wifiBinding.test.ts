import { wifiBinding } from './wifiBinding';

/** Android as react-native-wifi-reborn shows it: a request binds once, when there is a Wi-Fi, however late that is. */
function android(wifi) {
    const phone = { wifi, bound: null, waiting: [], onChange: null };
    phone.join = (name) => {
        phone.wifi = name;
        if (!name) return;
        for (const answer of phone.waiting.splice(0)) {
            phone.bound = name;
            answer();
        }
    };
    const manager = {
        async forceWifiUsageWithOptions(useWifi, { noInternet }) {
            if (!useWifi) phone.bound = null;
            if (!useWifi || !noInternet) return;
            const answered = new Promise((answer) => phone.waiting.push(answer));
            phone.join(phone.wifi);
            await answered;
        },
    };
    phone.preferWifi = wifiBinding(manager, (listener) => {
        phone.onChange = listener;
        return () => (phone.onChange = null);
    });
    return phone;
}

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('the app is bound to a Wi-Fi without internet, and to the next one at once', async () => {
    const phone = android('ground');
    phone.preferWifi(true);
    await pass(0);
    expect(phone.bound).toBe('ground');
    phone.join('pavilion');
    phone.onChange();
    expect(phone.bound).toBe('pavilion');
});

test('a Wi-Fi that goes and returns unreported is let go and bound again, with one request waiting', async () => {
    const phone = android('ground');
    phone.preferWifi(true);
    phone.join(null);
    await pass(600_000);
    expect([phone.bound, phone.waiting.length]).toEqual([null, 1]);
    phone.join('ground again');
    expect(phone.bound).toBe('ground again');
});

test('a request answered after turning off leaves nothing bound or running', async () => {
    const phone = android(null);
    phone.preferWifi(true);
    phone.preferWifi(true);
    phone.preferWifi(false);
    phone.join('ground');
    await pass(0);
    expect([phone.bound, phone.onChange, jest.getTimerCount()]).toEqual([null, null, 0]);
});

test('a missing module does nothing, and a failing one is tried again', async () => {
    wifiBinding(undefined, jest.fn())(true);
    expect(jest.getTimerCount()).toBe(0);
    const forceWifiUsageWithOptions = jest.fn().mockRejectedValue(new Error('No ConnectivityManager'));
    wifiBinding({ forceWifiUsageWithOptions }, jest.fn())(true);
    await pass(3000);
    expect(forceWifiUsageWithOptions.mock.calls.map(([useWifi]) => useWifi)).toEqual([true, true]);
});
