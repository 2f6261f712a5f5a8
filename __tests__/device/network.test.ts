import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createPhoneNetwork } from '../../src/device/network';

const netInfo = jest.mocked(NetInfo);

function emitConnection(isConnected: boolean | null) {
    netInfo.addEventListener.mock.lastCall?.[0]({ isConnected, isInternetReachable: false } as NetInfoState);
}

it('disables the reachability probe', () => {
    createPhoneNetwork();

    expect(netInfo.configure.mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it('configures netinfo before subscribing to it', () => {
    createPhoneNetwork();

    const [configureOrder] = netInfo.configure.mock.invocationCallOrder;
    expect(configureOrder).toBeLessThan(Math.min(...netInfo.addEventListener.mock.invocationCallOrder));
});

it('is online before the first event', () => {
    expect(createPhoneNetwork().isOnline()).toBe(true);
});

it.each([
    { isConnected: true, expected: true },
    { isConnected: false, expected: false },
    { isConnected: null, expected: true },
])('maps isConnected $isConnected to isOnline $expected', ({ isConnected, expected }) => {
    const network = createPhoneNetwork();

    emitConnection(isConnected);

    expect(network.isOnline()).toBe(expected);
});

it('calls a subscriber only when the state changes', () => {
    const listener = jest.fn();
    createPhoneNetwork().subscribe(listener);

    emitConnection(false);
    emitConnection(false);
    emitConnection(true);

    expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('does not call an unsubscribed listener', () => {
    const listener = jest.fn();
    const unsubscribe = createPhoneNetwork().subscribe(listener);

    unsubscribe();
    emitConnection(false);

    expect(listener).not.toHaveBeenCalled();
});
