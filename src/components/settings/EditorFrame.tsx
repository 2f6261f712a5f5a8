import { useStore, type StoreApi } from 'zustand';
import { ScreenFrame, type ScreenFrameProps } from '../ScreenFrame';
import { ScrollContent } from '../ScrollContent';
import { StorageNotice } from './StorageNotice';

interface EditorFrameProps extends ScreenFrameProps {
    /** The persisted store that the screen edits. */
    store: Pick<StoreApi<{ isLoaded: boolean }>, 'getState' | 'getInitialState' | 'subscribe'>;
}

/** A ScreenFrame that offers Retry instead of its content while `store` cannot be read. */
export function EditorFrame({ store, ...frameProps }: EditorFrameProps) {
    const isLoaded = useStore(store, state => state.isLoaded);
    if (isLoaded) {
        return <ScreenFrame {...frameProps} />;
    }
    return (
        <ScreenFrame title={frameProps.title} subtitle="Not available right now">
            <ScrollContent>
                <StorageNotice />
            </ScrollContent>
        </ScreenFrame>
    );
}
