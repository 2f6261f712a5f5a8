import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { Network } from '../types/device';

export function createPhoneNetwork(): Network {
    // Must precede every other call: on iOS, netinfo otherwise polls a Google server.
    NetInfo.configure({ reachabilityShouldRun: () => false });

    const onlineStore = createStore(() => true);
    // `isConnected` is null while it is unknown.
    NetInfo.addEventListener(({ isConnected }) => onlineStore.setState(isConnected !== false));

    return {
        isOnline: onlineStore.getState,
        subscribe: listener => onlineStore.subscribe(isOnline => listener(isOnline)),
    };
}
