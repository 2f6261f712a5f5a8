import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import type { PendingLink } from '../../state/browser/externalLinks';
import { formatLinkTarget } from '../../utils/appLinks';
import { Dialog } from '../Dialog';

const SCHEME_TEXTS = new Map([
    ['tel', { icon: Phone, title: 'Open your phone app?', action: 'start a call' }],
    ['mailto', { icon: Mail, title: 'Open your mail app?', action: 'start an email' }],
    ['sms', { icon: MessageSquare, title: 'Open your messages app?', action: 'start a text' }],
]);
const MAX_SCHEME_LENGTH = 40;

function getDialogTexts(link: PendingLink) {
    if (link.kind === 'download') {
        const request = 'Share its link with an app that can save it.';
        return { icon: Download, title: 'Download this file?', request, confirmLabel: 'Share' };
    }
    const { icon, title, action } = SCHEME_TEXTS.get(link.scheme) ?? {
        icon: ExternalLink,
        title: 'Open another app?',
        action: `open the app for “${link.scheme.slice(0, MAX_SCHEME_LENGTH)}” links`,
    };
    return { icon, title, request: `${link.host ?? 'This page'} wants to ${action}.`, confirmLabel: 'Open' };
}

export function ExternalLinkDialog() {
    const { externalLinks } = useServices();
    const link = useStore(externalLinks.store, state => state.pendingLink);
    if (!link) {
        return null;
    }
    const { request, ...dialogProps } = getDialogTexts(link);
    return (
        <Dialog
            {...dialogProps}
            message={`${request}\n${formatLinkTarget(link.url)}`}
            onConfirm={() => externalLinks.openLink(link)}
            onCancel={() => externalLinks.cancelLink(link)}
        />
    );
}
