import { useColors } from '../../hooks/useColors';
import { getRankColor } from '../../theme/colors';
import type { DomainUsage } from '../../tracking/reports/domainRanking';
import { formatDuration } from '../../utils/formatting';
import { SiteUsageRow } from '../SiteUsageRow';
import { UsageBar } from '../UsageBar';

interface RankedDomainRowProps {
    usage: DomainUsage;
    rank: number;
    /** The time of the first-ranked domain, which fills the bar. */
    topSeconds: number;
    share?: string;
    note?: string;
    onPress(): void;
}

export function RankedDomainRow({ usage, topSeconds, ...rowProps }: RankedDomainRowProps) {
    const colors = useColors();
    const bar = <UsageBar fraction={usage.seconds / topSeconds} color={getRankColor(colors.series, rowProps.rank)} />;
    return <SiteUsageRow {...rowProps} domain={usage.domain} value={formatDuration(usage.seconds)} bar={bar} />;
}
