import CircleX from 'lucide-react-native/icons/circle-x';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ADDRESS_LABEL } from '../../constants/labels';
import { MAX_ADDRESS_LENGTH } from '../../constants/limits';
import { useColors } from '../../hooks/useColors';
import { useSelectingAutoFocus } from '../../hooks/useSelectingAutoFocus';
import { useServices } from '../../hooks/useServices';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { formatInteger } from '../../utils/formatting';
import { getDisplayUrl } from '../../utils/tabs';
import { trimInput } from '../../utils/url';
import { AppTextInput } from '../AppTextInput';
import { Button } from '../Button';
import { FieldBox } from '../FieldBox';
import { FieldError } from '../FieldError';
import { IconButton } from '../IconButton';
import { AddressSuggestions } from './AddressSuggestions';
import { BottomBar } from './BottomBar';

const TOO_LONG_MESSAGE = `That’s too long. An address can have up to ${formatInteger(MAX_ADDRESS_LENGTH)} characters.`;

export function AddressEditor({ onClose }: { onClose(): void }) {
    const { browser, tabs } = useServices();
    const colors = useColors();
    const focusProps = useSelectingAutoFocus();
    const [initialText] = useState(() => getDisplayUrl(tabs.getActiveTab()));
    const [text, setText] = useState(initialText);
    const address = trimInput(text);
    const isTooLong = address.length > MAX_ADDRESS_LENGTH;

    function submitAddress() {
        if (address !== '' && !isTooLong) {
            onClose();
            browser.submitAddress(address);
        }
    }

    function clearText() {
        setText('');
        focusProps.ref.current?.focus();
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
                            {...focusProps}
                            aria-label={ADDRESS_LABEL}
                            placeholder={ADDRESS_LABEL}
                            value={text}
                            onChangeText={setText}
                            onSubmitEditing={submitAddress}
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
