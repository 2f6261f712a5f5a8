import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useSelectingAutoFocus } from '../../hooks/useSelectingAutoFocus';
import { useServices } from '../../hooks/useServices';
import type { Bookmark } from '../../types/browser';
import { trimInput } from '../../utils/url';
import { Dialog } from '../Dialog';
import { FormField, type FormFieldProps } from '../FormField';

/** A component of its own, because a dialog can mount its content later than itself. */
function SelectedField(fieldProps: FormFieldProps) {
    return <FormField {...fieldProps} {...useSelectingAutoFocus()} />;
}

export function RenameBookmarkDialog({ bookmark, onClose }: { bookmark: Bookmark; onClose(): void }) {
    const { bookmarks } = useServices();
    const [text, setText] = useState(bookmark.title);
    const [isSubmitted, setSubmitted] = useState(false);
    const title = trimInput(text);

    function saveTitle() {
        setSubmitted(true);
        if (title !== '') {
            bookmarks.renameBookmark(bookmark.url, title);
            onClose();
        }
    }

    return (
        <Dialog icon={Pencil} title="Rename bookmark" confirmLabel="Save" onConfirm={saveTitle} onCancel={onClose}>
            <SelectedField
                label="Name"
                value={text}
                errorMessage={isSubmitted && title === '' ? 'Enter a name' : undefined}
                onChangeText={setText}
                onSubmitEditing={saveTitle}
                autoCapitalize="sentences"
                returnKeyType="done"
            />
        </Dialog>
    );
}
