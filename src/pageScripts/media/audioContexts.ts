import { AudioContext, AudioNode, Object, Promise, Reflect, WeakMap } from '../globals';
import { createContextPlayer, type ContextPlayer } from './contextPlayer';
import { createSuspensionError, handlePlayerChange, isMediaSuspended } from './players';

const playersByContext = new WeakMap<AudioContext, ContextPlayer>();

export function trackAudioContexts(): void {
    // Lockdown Mode on iOS removes Web Audio.
    if (typeof AudioContext === 'undefined') {
        return;
    }
    wrapConnectionMethod('connect');
    wrapConnectionMethod('disconnect');

    const { resume } = AudioContext.prototype;
    AudioContext.prototype.resume = function () {
        return isMediaSuspended() ? Promise.reject(createSuspensionError()) : resume.call(this);
    };
}

/** A destination's signal cannot be read, so each call on it is repeated on the context's analyser. */
function wrapConnectionMethod(methodName: 'connect' | 'disconnect'): void {
    const method = AudioNode.prototype[methodName];
    Object.defineProperty(AudioNode.prototype, methodName, {
        value(this: AudioNode, ...parameters: unknown[]): unknown {
            const result: unknown = Reflect.apply(method, this, parameters);
            const [destination, outputIndex] = parameters;
            if (this.context instanceof AudioContext && destination === this.context.destination) {
                const { analyser } = trackContext(this.context);
                try {
                    Reflect.apply(method, this, outputIndex === undefined ? [analyser] : [analyser, outputIndex]);
                } catch {
                    // `disconnect` throws for a node that was connected before this script ran.
                }
            }
            return result;
        },
    });
}

function trackContext(context: AudioContext): ContextPlayer {
    const existingPlayer = playersByContext.get(context);
    if (existingPlayer) {
        return existingPlayer;
    }
    const player = createContextPlayer(context);
    playersByContext.set(context, player);
    context.addEventListener('statechange', () => handlePlayerChange(player));
    handlePlayerChange(player);
    return player;
}
