import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import Settings from 'lucide-react-native/icons/settings';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Logo } from '../Logo';
import { TodaySummaryCard } from '../reports/TodaySummaryCard';
import { WeeklyReviewOffer } from '../reports/WeeklyReviewOffer';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { BookmarkGrid } from './BookmarkGrid';
import { QuotasSection } from './QuotasSection';
import { ScrollStopOffer } from './ScrollStopOffer';
import { UnreadSection } from './UnreadSection';

const MAX_BOOKMARK_COUNT = 8;

function BookmarksSection() {
    const navigation = useAppNavigation();
    const { value: bookmarks, isLoaded } = useStore(useServices().bookmarks.store);
    if (!isLoaded) {
        return <UnreadSection title="Bookmarks" subject="your bookmarks" />;
    }
    if (bookmarks.length === 0) {
        return (
            <Section title="Bookmarks">
                <RowGroup>
                    <Row
                        icon={BookmarkIcon}
                        title="Keep good pages close"
                        description="Choose Bookmark in the menu of any page"
                    />
                </RowGroup>
            </Section>
        );
    }
    const label = bookmarks.length > MAX_BOOKMARK_COUNT ? `All ${bookmarks.length}` : 'Edit';
    return (
        <Section
            title="Bookmarks"
            action={{
                label,
                accessibilityLabel: `${label} bookmarks`,
                onPress: () => navigation.navigate('Bookmarks'),
            }}>
            <BookmarkGrid bookmarks={bookmarks.slice(0, MAX_BOOKMARK_COUNT)} />
        </Section>
    );
}

export function StartPage() {
    const navigation = useAppNavigation();
    return (
        <ScrollView contentContainerStyle={[layout.pageColumn, styles.content]}>
            <View style={[layout.row, styles.header]}>
                <Logo size={38} />
                <AppText role="heading" variant="headline" style={layout.fill}>
                    Awhile
                </AppText>
                <IconButton
                    icon={Settings}
                    label="Settings"
                    variant="outlined"
                    onPress={() => navigation.navigate('Settings')}
                />
            </View>
            <View style={layout.stack}>
                <TodaySummaryCard />
                <WeeklyReviewOffer />
                <ScrollStopOffer />
            </View>
            <BookmarksSection />
            <QuotasSection />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { paddingBottom: SPACING.lg },
    header: { paddingTop: SPACING.md, paddingBottom: SPACING.lg },
});
