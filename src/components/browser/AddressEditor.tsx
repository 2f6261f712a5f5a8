import CircleX from 'lucide-react-native/icons/circle-x';
import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';
import { ADDRESS_LABEL } from '../../constants/labels';
import { MAX_ADDRESS_LENGTH } from '../../constants/limits';
import { useColors } from '../../hooks/useColors';
import { useServices } from '../../hooks/useServices';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { getDisplayUrl } from '../../utils/tabs';
import { trimInput } from '../../utils/url';
import { AppTextInput } from '../AppTextInput';
import { Button } from '../Button';
import { FieldBox } from '../FieldBox';
import { FieldError } from '../FieldError';
import { IconButton } from '../IconButton';
import { AddressSuggestions } from './AddressSuggestions';
import { BottomBar } from './BottomBar';

const TOO_LONG_MESSAGE = `That’s too long. An address can have up to ${MAX_ADDRESS_LENGTH.toLocaleString('en-US')} characters.`;

// On iOS, `autoFocus` skips `selectTextOnFocus`, which only the focus command applies.
const CAN_AUTO_FOCUS = Platform.OS !== 'ios';

export function AddressEditor({ onClose }: { onClose(): void }) {
    const { browser, tabs } = useServices();
    const colors = useColors();
    const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
    const [initialText] = useState(() => getDisplayUrl(tabs.getActiveTab()));
    const [text, setText] = useState(initialText);
    const address = trimInput(text);
    const isTooLong = address.length > MAX_ADDRESS_LENGTH;

    useEffect(() => {
        if (!CAN_AUTO_FOCUS) {
            inputRef.current?.focus();
        }
    }, []);

    function submitAddress() {
        if (address !== '' && !isTooLong) {
            onClose();
            browser.submitAddress(address);
        }
    }

    function clearText() {
        setText('');
        inputRef.current?.focus();
    }

    return (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
            <AddressSuggestions
                query={text === initialText || isTooLong ? '' : address}
                onSubmitQuery={submitAddress}
                onClose={onClose}
            />
            <BottomBar style={styles.bar}>
                <FieldError message={isTooLong ? TOO_LONG_MESSAGE : undefined} />
                <View style={styles.row}>
                    <FieldBox borderColor={isTooLong ? 'danger' : 'accent'} style={layout.fill}>
                        <AppTextInput
                            ref={inputRef}
                            aria-label={ADDRESS_LABEL}
                            placeholder={ADDRESS_LABEL}
                            value={text}
                            onChangeText={setText}
                            onSubmitEditing={submitAddress}
                            autoFocus={CAN_AUTO_FOCUS}
                            selectTextOnFocus
                            keyboardType={Platform.OS === 'ios' ? 'web-search' : 'url'}
                            returnKeyType="go"
                        />
                        {text !== '' && (
                            <IconButton icon={CircleX} label="Clear" variant="subtle" onPress={clearText} />
                        )}
                    </FieldBox>
                    <Button label="Cancel" variant="plain" isCompact onPress={onClose} />
                </View>
            </BottomBar>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { gap: SPACING.sm, paddingRight: SPACING.xs },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
