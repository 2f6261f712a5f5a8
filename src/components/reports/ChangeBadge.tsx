import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { Badge } from '../Badge';

interface ChangeBadgeProps {
    percentChange: number | null;
    /** What the change is measured against, such as "usual". */
    baseline: string;
}

// A tiny baseline gives percentages that say nothing more than "much more".
const MAX_PERCENTAGE = 999;

export function ChangeBadge({ percentChange, baseline }: ChangeBadgeProps) {
    if (percentChange === null) {
        return null;
    }
    if (percentChange === 0) {
        return <Badge label={`Same as ${baseline}`} color="textSecondary" />;
    }
    const isDecrease = percentChange < 0;
    const amount = percentChange > MAX_PERCENTAGE ? `>${MAX_PERCENTAGE}%` : `${Math.abs(percentChange)}%`;
    return (
        <Badge
            icon={isDecrease ? ArrowDown : ArrowUp}
            label={`${amount} vs ${baseline}`}
            accessibilityLabel={`${amount} ${isDecrease ? 'less' : 'more'} than ${baseline}`}
            color={isDecrease ? 'success' : 'warningText'}
        />
    );
}
