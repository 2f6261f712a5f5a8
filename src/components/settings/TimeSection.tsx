import Briefcase from 'lucide-react-native/icons/briefcase';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Magnet from 'lucide-react-native/icons/magnet';
import Timer from 'lucide-react-native/icons/timer';
import { useStore } from 'zustand';
import { SOUND_LABELS } from '../../constants/labels';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import type { PersistedStore } from '../../state/persistedStore';
import type { SessionLimit, WorkHours } from '../../types/settings';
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

function formatWorkHours(workHours: WorkHours): string {
    return workHours.enabled ? formatWorkSchedule(workHours) : 'Off';
}

function useValueText<Value>(store: PersistedStore<Value>, formatValue: (value: Value) => string): string {
    return useStore(store, ({ value, isLoaded }) => (isLoaded ? formatValue(value) : 'Couldn’t be read'));
}

export function TimeSection() {
    const { preferences } = useServices();
    const navigation = useAppNavigation();
    const sessionLimitText = useValueText(preferences.sessionLimit, formatSessionLimit);
    const limitsText = useValueText(preferences.domainLimits, formatSiteCount);
    const workHoursText = useValueText(preferences.workHours, formatWorkHours);
    const distractingText = useValueText(preferences.distractingDomains, formatSiteCount);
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
