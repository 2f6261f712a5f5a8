import Globe from 'lucide-react-native/icons/globe';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { Platform } from 'react-native';
import { GRAYSCALE_SCOPE_LABELS } from '../../constants/labels';
import { SEARCH_ENGINES } from '../../constants/searchEngines';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetting } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { NotificationsSwitch } from './NotificationsSwitch';
import { SettingSwitch } from './SettingSwitch';

export function BrowsingSection() {
    const { device, notifications } = useServices();
    const { openDefaultBrowserSettings } = device.links;
    const navigation = useAppNavigation();
    const isGrayscale = useSetting('grayscale');
    const scopeLabel = GRAYSCALE_SCOPE_LABELS[useSetting('grayscaleScope')];
    const engineName = SEARCH_ENGINES[useSetting('searchEngine')].name;
    return (
        <Section title="Browsing">
            <RowGroup>
                <SettingSwitch name="grayscale" />
                {isGrayscale && (
                    <Row
                        icon={SlidersHorizontal}
                        title="Grayscale applies to"
                        description={scopeLabel}
                        onPress={() => navigation.navigate('Grayscale')}
                    />
                )}
                {/* Android hides the media notification, and so its Pause button, without the permission. */}
                <SettingSwitch
                    name="backgroundPlay"
                    onEnable={Platform.OS === 'android' ? notifications.requestPermission : undefined}
                />
                <NotificationsSwitch />
                <Row
                    icon={Search}
                    title="Search engine"
                    description={engineName}
                    onPress={() => navigation.navigate('SearchEngine')}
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
