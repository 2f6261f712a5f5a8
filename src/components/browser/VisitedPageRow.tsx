import X from 'lucide-react-native/icons/x';
import { useToday } from '../../hooks/useRuntime';
import { useServices } from '../../hooks/useServices';
import { getHost } from '../../utils/url';
import { formatVisit, formatVisitDate, getSiteLabel, type DatedPage } from '../../utils/visitedPages';
import { IconButton } from '../IconButton';
import { JoinedCard } from '../JoinedCard';
import { RowWithActions } from '../RowWithActions';
import { Section } from '../Section';

interface VisitedPageRowProps {
    page: DatedPage;
    isFirstOfDay: boolean;
    isLastOfDay: boolean;
    onPress(): void;
}

/** The rows of one day join into a card below that day's heading. */
export function VisitedPageRow({ page, isFirstOfDay, isLastOfDay, onPress }: VisitedPageRowProps) {
    const { visitedPages } = useServices();
    const today = useToday();
    const title = page.title || getSiteLabel(page.url);
    return (
        <>
            {isFirstOfDay && <Section title={formatVisitDate(page.date, today.date)} />}
            <JoinedCard isFirst={isFirstOfDay} isLast={isLastOfDay}>
                <RowWithActions
                    host={getHost(page.url) ?? ''}
                    title={title}
                    description={formatVisit(page, today.timeZone)}
                    onPress={onPress}>
                    <IconButton
                        icon={X}
                        label={`Remove ${title}`}
                        variant="subtle"
                        onPress={() => visitedPages.removePage(page.url)}
                    />
                </RowWithActions>
            </JoinedCard>
        </>
    );
}
