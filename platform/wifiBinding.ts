/** The one call that we use of react-native-wifi-reborn, which is linked on Android alone. */
interface WifiManager {
    forceWifiUsageWithOptions(useWifi: boolean, options: { noInternet: boolean }): Promise<void>;
}

const RENEW_MS = 3000;

/**
 * Makes the switch that keeps the app's sockets on the Wi-Fi.
 *
 * A binding dies with its Wi-Fi and takes every socket with it, and while mobile data is the default network nothing
 * reports that the Wi-Fi went or came back. So the binding is renewed on a timer as well as on a network change.
 * A request is answered only once there is a Wi-Fi, and Android allows an app 100 unanswered ones, so one waits at a time.
 */
export function wifiBinding(
    manager: WifiManager | null | undefined,
    onNetworkChange: (listener: () => void) => () => void,
): (on: boolean) => void {
    if (!manager) return () => {};
    let stopRenewing: (() => void) | null = null;
    let waiting = false;

    const force = async (useWifi: boolean): Promise<void> => {
        try {
            await manager.forceWifiUsageWithOptions(useWifi, { noInternet: true });
        } catch {
            // Unbound sockets still reach a board on any Wi-Fi that has internet.
        }
    };

    const renew = async (): Promise<void> => {
        // Still no Wi-Fi: let go of the dead one, so that a board on this phone's hotspot or cable can be reached.
        if (waiting) return force(false);
        waiting = true;
        await force(true);
        waiting = false;
        if (!stopRenewing) await force(false);
    };

    return (on) => {
        if (on && !stopRenewing) {
            const timer = setInterval(renew, RENEW_MS);
            const unsubscribe = onNetworkChange(renew);
            stopRenewing = () => {
                clearInterval(timer);
                unsubscribe();
            };
            void renew();
        } else if (!on && stopRenewing) {
            stopRenewing();
            stopRenewing = null;
            void force(false);
        }
    };
}
