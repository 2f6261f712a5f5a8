import { useStore } from 'zustand';
import type { PreviewDevice } from '../previewDevice';
import { useClockText } from './useClockText';

interface LockScreenProps {
    device: PreviewDevice;
    onUnlock(): void;
}

export function LockScreen({ device: { clock, notifications }, onUnlock }: LockScreenProps) {
    const { reminders, mediaNotification: media } = useStore(notifications.recordStore);
    const reminder = reminders.at(-1);
    const dateText = useClockText(clock, { weekday: 'long', month: 'long', day: 'numeric' });
    const timeText = useClockText(clock);

    return (
        <div className="lock-screen">
            <header>
                {dateText}
                <time>{timeText}</time>
            </header>
            {media && (
                <section aria-label="Media notification">
                    <small>Awhile · {media.domain}</small>
                    <strong>{media.title}</strong>
                    <footer>
                        <button onClick={() => notifications.emitMediaAction(media.isPlaying ? 'pause' : 'play')}>
                            {media.isPlaying ? 'Pause' : 'Play'}
                        </button>
                        <button onClick={() => notifications.emitMediaAction('stop')}>Stop</button>
                    </footer>
                </section>
            )}
            {reminder && (
                <section aria-label="Reminder notification">
                    <small>Awhile</small>
                    <strong>{reminder.title}</strong>
                    {reminder.body}
                </section>
            )}
            <button onClick={onUnlock}>Unlock</button>
        </div>
    );
}
