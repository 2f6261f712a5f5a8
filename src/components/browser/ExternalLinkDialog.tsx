import Download from 'lucide-react-native/icons/download';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { Dialog } from '../Dialog';

const LINK_TEXTS = {
    tel: {
        icon: Phone,
        title: 'Open your phone app?',
        request: 'This page wants to start a call.',
        confirmLabel: 'Open',
    },
    mailto: {
        icon: Mail,
        title: 'Open your mail app?',
        request: 'This page wants to start an email.',
        confirmLabel: 'Open',
    },
    sms: {
        icon: MessageSquare,
        title: 'Open your messages app?',
        request: 'This page wants to start a text.',
        confirmLabel: 'Open',
    },
    download: {
        icon: Download,
        title: 'Download this file?',
        request: 'Share its link with an app that can save it.',
        confirmLabel: 'Share',
    },
};
const MAX_TARGET_LENGTH = 120;

export function ExternalLinkDialog() {
    const { externalLinks } = useServices();
    const link = useStore(externalLinks.store, state => state.pendingLink);
    if (!link) {
        return null;
    }
    const { request, ...dialogProps } = LINK_TEXTS[link.kind];
    const target = link.url.replace(/^[a-z]+:\/*|\?.*$/gi, '').slice(0, MAX_TARGET_LENGTH);
    return (
        <Dialog
            {...dialogProps}
            message={`${request}\n${target}`.trim()}
            onConfirm={() => externalLinks.openLink(link)}
            onCancel={externalLinks.dismissLink}
        />
    );
}
