import type { Alerts } from '../src/types/device';

export function createPreviewAlerts(logEvent: (text: string) => void): Alerts {
    return {
        playSound(sound) {
            logEvent(`Played the ${sound} sound`);
            new Audio(new URL(`../assets/sounds/${sound}.wav`, import.meta.url).href)
                .play()
                .catch(() => logEvent('This browser blocked the sound'));
        },
        vibrateDevice: () => logEvent('Vibrated'),
    };
}
