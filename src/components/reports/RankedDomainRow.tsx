import { useColors } from '../../hooks/useColors';
import { getRankColor } from '../../theme/colors';
import { getColorIndex, type ColorIndexes } from '../../tracking/reports/colorAssignment';
import { rankSections, type DomainUsage } from '../../tracking/reports/domainRanking';
import { formatDuration } from '../../utils/formatting';
import { getUnicodeDomain } from '../../utils/url';
import { SiteAvatar } from '../SiteAvatar';
import { UsageBar } from '../UsageBar';
import { UsageRow } from '../UsageRow';
import { formatSectionName } from './reportText';

interface RankedDomainRowProps {
    report: { domains: DomainUsage[]; colorIndexes: ColorIndexes } | null;
    usage: DomainUsage;
    rank: number;
    share?: string;
    note?: string;
    onPress(): void;
}

const MAX_SECTION_COUNT = 3;

export function RankedDomainRow({ report, usage, rank, ...rowProps }: RankedDomainRowProps) {
    const { domain, seconds } = usage;
    const colorIndex = getColorIndex(report?.colorIndexes ?? new Map(), domain, rank);
    const color = getRankColor(useColors().series, colorIndex);
    const details = rankSections(usage)
        .slice(0, MAX_SECTION_COUNT)
        .map(section => ({
            label: `of which ${formatSectionName(domain, section.pathPrefix)}`,
            value: formatDuration(section.seconds),
        }));
    return (
        <UsageRow
            {...rowProps}
            avatar={<SiteAvatar host={domain} rank={colorIndex} />}
            title={getUnicodeDomain(domain)}
            value={formatDuration(seconds)}
            bar={<UsageBar fraction={seconds / (report?.domains[0]?.seconds ?? seconds)} color={color} />}
            details={details}
        />
    );
}
