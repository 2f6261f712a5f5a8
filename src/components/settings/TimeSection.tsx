import Briefcase from 'lucide-react-native/icons/briefcase';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Magnet from 'lucide-react-native/icons/magnet';
import Timer from 'lucide-react-native/icons/timer';
import { SOUND_LABELS } from '../../constants/labels';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsPreferenceLoaded, usePreference } from '../../hooks/usePreferences';
import type { Schedule } from '../../types/rules';
import type { PreferenceName, Preferences, SessionLimit } from '../../types/settings';
import { formatCount, formatMinutes, formatWorkSchedule } from '../../utils/formatting';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';

function formatSessionLimit({ minutes, sound, repeatEveryMin }: SessionLimit): string {
    const repeatText = repeatEveryMin === 0 ? 'once' : `every ${formatMinutes(repeatEveryMin)}`;
    return `${formatMinutes(minutes)} · ${SOUND_LABELS[sound]} · ${repeatText}`;
}

function formatSiteCount<Site>(sites: Site[]): string {
    return sites.length === 0 ? 'None yet' : formatCount(sites.length, 'site');
}

function formatWorkHours(workHours: Schedule): string {
    return workHours.enabled ? formatWorkSchedule(workHours) : 'Off';
}

function useValueText<Name extends PreferenceName>(name: Name, formatValue: (value: Preferences[Name]) => string) {
    const value = usePreference(name);
    return useIsPreferenceLoaded(name) ? formatValue(value) : 'Couldn’t be read';
}

export function TimeSection() {
    const navigation = useAppNavigation();
    const sessionLimitText = useValueText('sessionLimit', formatSessionLimit);
    const limitsText = useValueText('domainLimits', formatSiteCount);
    const workHoursText = useValueText('workHours', formatWorkHours);
    const distractingText = useValueText('distractingDomains', formatSiteCount);
    return (
        <Section title="Time" isFirst>
            <RowGroup>
                <Row
                    icon={Timer}
                    title="Session limit"
                    description={sessionLimitText}
                    onPress={() => navigation.navigate('SessionLimit')}
                />
                <Row
                    icon={Hourglass}
                    title="Domain limits"
                    description={limitsText}
                    onPress={() => navigation.navigate('DomainLimits')}
                />
                <Row
                    icon={Briefcase}
                    title="Work hours"
                    description={workHoursText}
                    onPress={() => navigation.navigate('WorkHours')}
                />
                <Row
                    icon={Magnet}
                    title="Distracting domains"
                    description={distractingText}
                    onPress={() => navigation.navigate('DistractingDomains')}
                />
            </RowGroup>
        </Section>
    );
}
