import Globe from 'lucide-react-native/icons/globe';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { Platform } from 'react-native';
import { GRAYSCALE_SCOPE_LABELS } from '../../constants/labels';
import { SEARCH_ENGINES } from '../../constants/searchEngines';
import { useSetting } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { NotificationsSwitch } from './NotificationsSwitch';
import { PreferenceRow } from './PreferenceRow';
import { SettingSwitch } from './SettingSwitch';

export function BrowsingSection() {
    const { device, notifications } = useServices();
    const { openDefaultBrowserSettings } = device.links;
    const isGrayscale = useSetting('grayscale');
    return (
        <Section title="Browsing">
            <RowGroup>
                <SettingSwitch name="grayscale" />
                {isGrayscale && (
                    <PreferenceRow
                        icon={SlidersHorizontal}
                        title="Grayscale applies to"
                        route="Grayscale"
                        names={['settings']}
                        formatValue={({ settings }) => GRAYSCALE_SCOPE_LABELS[settings.grayscaleScope]}
                    />
                )}
                {/* Android hides the media notification, and so its Pause button, without the permission. */}
                <SettingSwitch
                    name="backgroundPlay"
                    onEnable={Platform.OS === 'android' ? notifications.requestPermission : undefined}
                />
                <NotificationsSwitch />
                <PreferenceRow
                    icon={Search}
                    title="Search engine"
                    route="SearchEngine"
                    names={['settings']}
                    formatValue={({ settings }) => SEARCH_ENGINES[settings.searchEngine].name}
                />
                {openDefaultBrowserSettings && (
                    <Row
                        icon={Globe}
                        title="Set as default browser"
                        description="So links from other apps count too"
                        onPress={openDefaultBrowserSettings}
                    />
                )}
            </RowGroup>
        </Section>
    );
}
