import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import Settings from 'lucide-react-native/icons/settings';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useQuotas } from '../../hooks/useRuntime';
import { useServices } from '../../hooks/useServices';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { formatQuotaStatus } from '../../utils/formatting';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Logo } from '../Logo';
import { QuotaBar } from '../QuotaBar';
import { TodaySummaryCard } from '../reports/TodaySummaryCard';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { SetupSection } from '../SetupSection';
import { SiteUsageRow } from '../SiteUsageRow';
import { BookmarkGrid } from './BookmarkGrid';

const MAX_BOOKMARK_COUNT = 8;
const MAX_QUOTA_COUNT = 12;

function BookmarksSection() {
    const navigation = useAppNavigation();
    const bookmarks = useStore(useServices().bookmarks.store).value;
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

function QuotasSection() {
    const navigation = useAppNavigation();
    const quotas = useQuotas()
        .filter(quota => quota.limit.enabled && quota.pattern)
        .sort((first, second) => second.usedMs - first.usedMs);
    if (quotas.length === 0) {
        return <SetupSection />;
    }
    const label = quotas.length > MAX_QUOTA_COUNT ? `All ${quotas.length} limits` : 'Limits';
    return (
        <Section title="Left today" action={{ label, onPress: () => navigation.navigate('DomainLimits') }}>
            <RowGroup>
                {quotas.slice(0, MAX_QUOTA_COUNT).map(quota => (
                    <SiteUsageRow
                        key={quota.limit.id}
                        domain={quota.pattern ?? ''}
                        value={formatQuotaStatus(quota)}
                        bar={<QuotaBar quota={quota} />}
                        onPress={() => navigation.navigate('Domain', { domain: quota.pattern ?? '' })}
                    />
                ))}
            </RowGroup>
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
            <TodaySummaryCard />
            <BookmarksSection />
            <QuotasSection />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { paddingBottom: SPACING.lg },
    header: { paddingTop: SPACING.md, paddingBottom: SPACING.lg },
});
