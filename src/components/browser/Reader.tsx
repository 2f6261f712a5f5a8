import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import { memo, useMemo } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { useSetting } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { layout } from '../../theme/layout';
import type { ReaderState } from '../../types/reader';
import { createReaderDocument } from '../../utils/readerDocument';
import { MessagePanel } from '../MessagePanel';
import { ReaderHeader } from './ReaderHeader';

interface ReaderProps {
    tabId: string;
    state: ReaderState;
    isGrayscale: boolean;
}

const FAILURE_TEXTS = {
    noArticle: {
        icon: BookOpen,
        title: 'No article on this page',
        message: 'Reader view works on stories, posts and other long text.',
    },
    timedOut: {
        icon: Clock,
        title: 'This is taking too long',
        message: 'The page is busy. Try reader view again in a moment.',
    },
};

export const Reader = memo(function Reader({ tabId, state, isGrayscale }: ReaderProps) {
    const { device, browser, pageEvents } = useServices();
    const colors = useColors();
    const textSize = useSetting('readerTextSize');
    const { status, url } = state;
    const article = status === 'ready' ? state.article : null;
    const html = useMemo(
        () => article && createReaderDocument({ article, url, colors, textSize, isGrayscale }),
        [article, url, colors, textSize, isGrayscale],
    );

    return (
        <View onAccessibilityEscape={browser.closeReader} style={layout.fill}>
            <ReaderHeader article={article} />
            {status === 'loading' && (
                <ActivityIndicator
                    accessible
                    role="progressbar"
                    aria-label="Loading the article"
                    color={colors.accent}
                    style={layout.fill}
                />
            )}
            {(status === 'noArticle' || status === 'timedOut') && (
                <MessagePanel
                    {...FAILURE_TEXTS[status]}
                    button={{ label: 'Show the page', onPress: browser.closeReader }}
                />
            )}
            {html !== null && (
                <device.ReaderView
                    html={html}
                    url={url}
                    onOpenLink={linkUrl => pageEvents.openReaderLink(tabId, linkUrl)}
                />
            )}
        </View>
    );
});
