import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useArePreferencesLoaded } from '../../hooks/useLoadState';
import { usePreference } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/tokens';
import { UNREAD_TEXT } from '../../utils/settingsText';
import { Button } from '../Button';
import { SwitchRow } from '../SwitchRow';

const NORMAL_APPEARANCE = { icon: Bell, description: 'Reminders with the screen off' };
const DENIED_APPEARANCE = {
    icon: BellOff,
    iconColor: 'warningText',
    description: 'Off in phone settings. You’ll still get the sound and banner.',
    descriptionColor: 'warningText',
} as const;

export function NotificationsSwitch() {
    const { device, notifications, preferences } = useServices();
    const settings = usePreference('settings');
    const isLoaded = useArePreferencesLoaded('settings');
    const isDenied = useStore(notifications.store).isPermissionDenied && settings.notificationsOn;
    const appearance = isDenied ? DENIED_APPEARANCE : NORMAL_APPEARANCE;

    function handleChange(notificationsOn: boolean) {
        preferences.updateSettings({ notificationsOn });
        if (notificationsOn) {
            void notifications.requestPermission();
        }
    }

    return (
        <>
            <SwitchRow
                {...appearance}
                title="Notifications"
                description={isLoaded ? appearance.description : UNREAD_TEXT}
                isOn={settings.notificationsOn}
                isDisabled={!isLoaded}
                onChange={handleChange}
            />
            {isDenied && (
                <Button
                    label="Open phone settings"
                    variant="secondary"
                    isCompact
                    onPress={device.links.openAppSettings}
                    style={styles.button}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    button: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
