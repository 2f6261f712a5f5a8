import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useServices } from '../../hooks/useServices';
import type { PageError } from '../../types/page';
import { MessagePanel } from '../MessagePanel';

interface ErrorPageProps {
    error: PageError;
    host: string;
}

function getExplanation(kind: PageError['kind'], host: string): { icon: LucideIcon; title: string; message: string } {
    switch (kind) {
        case 'offline':
            return {
                icon: WifiOff,
                title: 'No connection',
                message: 'Check your Wi-Fi or mobile data. This time isn’t being counted.',
            };
        case 'dns':
            return {
                icon: SearchX,
                title: 'Site not found',
                message: `There’s no site at ${host}. Check the spelling.`,
            };
        case 'connection':
            return {
                icon: Unplug,
                title: 'Can’t reach this site',
                message: `${host} isn’t answering. It may be down.`,
            };
        case 'timeout':
            return { icon: Clock, title: 'This is taking too long', message: `${host} didn’t answer in time.` };
        case 'certificate':
            return {
                icon: ShieldAlert,
                title: 'This connection isn’t private',
                message: `${host} couldn’t prove who it is, so the page wasn’t opened.`,
            };
        case 'crash':
            return {
                icon: TriangleAlert,
                title: 'This page keeps crashing',
                message: 'Closing other tabs may free enough memory for it.',
            };
        case 'unknown':
            return {
                icon: TriangleAlert,
                title: 'This page didn’t load',
                message: `Something went wrong while opening ${host}.`,
            };
    }
}

export function ErrorPage({ error, host }: ErrorPageProps) {
    const { browser } = useServices();
    return (
        <MessagePanel
            {...getExplanation(error.kind, host)}
            detail={error.kind === 'offline' ? undefined : `Error code: ${error.code}`}
            button={{ label: 'Retry', icon: RotateCw, onPress: browser.reloadPage }}
        />
    );
}
