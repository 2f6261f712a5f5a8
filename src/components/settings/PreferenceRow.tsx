import type { LucideIcon } from 'lucide-react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useArePreferencesLoaded } from '../../hooks/useLoadState';
import { useRuntimeState } from '../../hooks/useRuntime';
import type { RouteParams } from '../../types/navigation';
import type { PreferenceName, Preferences } from '../../types/settings';
import { UNREAD_TEXT } from '../../utils/settingsText';
import { Row } from '../Row';

type RouteWithoutParams = {
    [Name in keyof RouteParams]: undefined extends RouteParams[Name] ? Name : never;
}[keyof RouteParams];

interface PreferenceRowProps {
    icon: LucideIcon;
    title: string;
    route: RouteWithoutParams;
    /** The preferences that `formatValue` reads. */
    names: PreferenceName[];
    formatValue(preferences: Preferences): string;
}

/** Shows a setting's value in words, and opens its screen. */
export function PreferenceRow({ icon, title, route, names, formatValue }: PreferenceRowProps) {
    const navigation = useAppNavigation();
    const isLoaded = useArePreferencesLoaded(...names);
    const valueText = useRuntimeState(state => formatValue(state.preferences));
    return (
        <Row
            icon={icon}
            title={title}
            description={isLoaded ? valueText : UNREAD_TEXT}
            onPress={() => navigation.navigate(route)}
        />
    );
}
