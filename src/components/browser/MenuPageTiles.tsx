import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Monitor from 'lucide-react-native/icons/monitor';
import Share from 'lucide-react-native/icons/share';
import TextSearch from 'lucide-react-native/icons/text-search';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { useActiveTab } from '../../hooks/useTabs';
import { findBookmark } from '../../utils/bookmarks';
import { hasStablePage } from '../../utils/tabs';
import { MenuTile } from './MenuTile';

interface MenuPageTilesProps {
    /** Returns a handler that closes the menu and runs `action`. */
    createClosingHandler(action: () => void): () => void;
    onFind(): void;
}

/** The menu's actions on the loaded page. */
export function MenuPageTiles({ createClosingHandler, onFind }: MenuPageTilesProps) {
    const { browser, bookmarks, externalLinks } = useServices();
    const { url, title, isDesktopSite, reader } = useActiveTab(tab => tab);
    const canOpenReader = useActiveTab(hasStablePage);
    const isBookmarked = useStore(bookmarks.store, state => findBookmark(state.value, url) !== undefined);

    function toggleBookmark() {
        if (isBookmarked) {
            bookmarks.removeBookmark(url);
        } else {
            bookmarks.addBookmark({ url, title });
        }
    }

    return (
        <>
            <MenuTile
                icon={isBookmarked ? BookmarkCheck : Bookmark}
                label={isBookmarked ? 'Bookmarked' : 'Bookmark'}
                accessibilityLabel={isBookmarked ? 'Remove bookmark' : 'Bookmark'}
                isActive={isBookmarked}
                onPress={createClosingHandler(toggleBookmark)}
            />
            <MenuTile icon={Share} label="Share" onPress={createClosingHandler(() => externalLinks.shareUrl(url))} />
            <MenuTile icon={TextSearch} label="Find in page" isDisabled={reader !== null} onPress={onFind} />
            <MenuTile
                icon={BookOpen}
                label="Reader view"
                accessibilityLabel={reader ? 'Close reader view' : 'Reader view'}
                isActive={reader !== null}
                isDisabled={!canOpenReader}
                onPress={createClosingHandler(reader ? browser.closeReader : browser.openReader)}
            />
            <MenuTile
                isSwitch
                icon={Monitor}
                label="Desktop site"
                isActive={isDesktopSite}
                onPress={createClosingHandler(() => browser.setDesktopSite(!isDesktopSite))}
            />
        </>
    );
}
