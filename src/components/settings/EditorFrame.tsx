import { ScreenFrame, type ScreenFrameProps } from '../ScreenFrame';
import { ScrollContent } from '../ScrollContent';
import { StorageNotice } from './StorageNotice';

interface EditorFrameProps extends ScreenFrameProps {
    /** Whether the stored value that the screen edits has been read. */
    isLoaded: boolean;
}

/** A ScreenFrame that offers Retry instead of its content while `isLoaded` is false. */
export function EditorFrame({ isLoaded, ...frameProps }: EditorFrameProps) {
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
