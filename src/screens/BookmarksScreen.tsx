import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useStore } from 'zustand';
import { RenameBookmarkDialog } from '../components/browser/RenameBookmarkDialog';
import { GroupedList } from '../components/GroupedList';
import { IconBox } from '../components/IconBox';
import { IconButton } from '../components/IconButton';
import { PromptCard } from '../components/PromptCard';
import { RowWithActions } from '../components/RowWithActions';
import { EditorFrame } from '../components/settings/EditorFrame';
import { useServices } from '../hooks/useServices';
import type { Bookmark } from '../types/browser';
import type { ScreenProps } from '../types/navigation';
import { formatCount } from '../utils/formatting';
import { abbreviateUrl, getHost } from '../utils/url';

export function BookmarksScreen({ navigation }: ScreenProps<'Bookmarks'>) {
    const { bookmarks, browser } = useServices();
    const items = useStore(bookmarks.store).value;
    const [renamedBookmark, setRenamedBookmark] = useState<Bookmark | null>(null);

    function openBookmark(url: string) {
        browser.openUrl(url);
        navigation.goBack();
    }

    function renderRow({ url, title }: Bookmark) {
        return (
            <RowWithActions
                host={getHost(url) ?? ''}
                title={title}
                description={abbreviateUrl(url)}
                onPress={() => openBookmark(url)}>
                <IconButton
                    icon={Pencil}
                    label={`Rename ${title}`}
                    variant="subtle"
                    onPress={() => setRenamedBookmark({ url, title })}
                />
                <IconButton
                    icon={Trash}
                    label={`Remove ${title}`}
                    variant="subtle"
                    onPress={() => bookmarks.removeBookmark(url)}
                />
            </RowWithActions>
        );
    }

    const emptyState = (
        <PromptCard
            illustration={<IconBox icon={BookmarkIcon} size={40} color="accent" />}
            title="No bookmarks yet"
            message="Open a page and choose Bookmark in the menu. It will be waiting on your start page."
            button={{ label: 'Start browsing', onPress: navigation.goBack }}
        />
    );

    return (
        <EditorFrame
            isLoaded={useStore(bookmarks.store).isLoaded}
            title="Bookmarks"
            subtitle={formatCount(items.length, 'saved page')}>
            <GroupedList
                items={items}
                getKey={bookmark => bookmark.url}
                renderRow={renderRow}
                header={items.length === 0 && emptyState}
            />
            {renamedBookmark && (
                <RenameBookmarkDialog bookmark={renamedBookmark} onClose={() => setRenamedBookmark(null)} />
            )}
        </EditorFrame>
    );
}
