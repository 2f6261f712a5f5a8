import { getFocusedElement } from './dom/composedTree';
import { addInputListener } from './dom/listeners';
import { getNativeMember } from './dom/nativeMembers';
import { Set, setTimeout } from './globals';

/** An input, a text area, or an editable element, which has no `value`. */
type TextField = HTMLElement & { value?: unknown };

const editedFields = new Set<TextField>();

export function observeTyping(onChange: () => void): void {
    // A rich text editor cancels `beforeinput` and inserts the text itself, so no `input` event follows.
    addInputListener('beforeinput', () => {
        const field = getFocusedElement();
        if (field) {
            setTimeout(() => {
                editedFields.add(field);
                onChange();
            });
        }
    });
}

/** A field that has been emptied or removed no longer counts, even if the page later fills it. */
export function hasTypedText(): boolean {
    for (const field of editedFields) {
        const text = typeof field.value === 'string' ? field.value : getNativeMember(field, 'textContent');
        if (!field.isConnected || !text?.trim()) {
            editedFields.delete(field);
        }
    }
    return editedFields.size > 0;
}

export function dismissKeyboard(): void {
    const element = getFocusedElement();
    if (element) {
        getNativeMember(element, 'blur')();
    }
}
