/** The store on the phone or in the browser that the app runs on. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { NetworkClient } from '../link/networkClient';
import { subnetHosts } from '../link/scan';
import { loadLogo } from '../platform/logoStore';
import { onNetworkChange, preferWifi, servingAddress, wifiSubnet } from '../platform/network';
import { claimStorage } from '../platform/tab';
import { correctTime, now, watchTime } from '../platform/time';

import { tidyLogos } from './logoFiles';
import { timeCorrected } from './settingsSlice';
import type { Device } from './state';
import { openStore, type OpenStore } from './store';
import type { SliceName } from './storedSlices';

const device: Device = {
    keyValues: AsyncStorage,
    now,
    correctTime,
    loadLogo,
    createNetworkClient(events) {
        preferWifi(true);
        return new NetworkClient(events, now);
    },
    async nearbyAddresses(ports) {
        preferWifi(true);
        const [serving, subnet] = [servingAddress(), await wifiSubnet()];
        const hosts = subnet ? subnetHosts(subnet) : [];
        return [...(serving ? [serving] : []), ...ports.flatMap((port) => hosts.map((host) => ({ host, port })))];
    },
};

/** Opens the store as `openStore` does, and ties it to the device. It closes itself when another tab opens it. */
export async function openOnThisDevice(fresh: readonly SliceName[], onOtherTab: () => void): Promise<OpenStore> {
    const opened = await openStore(device, fresh);
    const { store, sync, save } = opened;
    const appState = AppState.addEventListener('change', (state) => (state === 'active' ? sync.wake() : void save()));
    const stops = [
        () => appState.remove(),
        watchTime(store.getState().settings.timeCorrectionMs, (ms) => store.dispatch(timeCorrected(ms))),
        onNetworkChange(() => sync.wake()),
        tidyLogos(opened),
        claimStorage(() => void close().then(onOtherTab)),
    ];
    const close = (): Promise<void> => {
        for (const stop of stops) stop();
        return opened.close();
    };
    return { ...opened, close };
}
