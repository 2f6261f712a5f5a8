// Scripts that the tests of both engines evaluate in a fixture document.

export const FAKE_BRIDGE_SCRIPT = `
    window.postedMessages = [];
    window.ReactNativeWebView = { postMessage: data => postedMessages.push(data) };
`;

/** Resolves to whether `player.currentTime` changes within 300 ms. */
export const IS_ADVANCING_EXPRESSION = `new Promise(resolve => {
    const startTimeSec = player.currentTime;
    setTimeout(() => resolve(player.currentTime !== startTimeSec), 300);
})`;
