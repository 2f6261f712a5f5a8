import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { formatMinutes } from '../../utils/formatting';
import { Badge } from '../Badge';

interface ChangeBadgeProps {
    /** Null shows no badge. */
    change: number | null;
    unit: 'percent' | 'seconds';
    /** What the change is measured against, such as "usual". */
    baseline: string;
}

// A tiny baseline gives percentages that say nothing more than "much more".
const MAX_PERCENTAGE = 999;

function formatPercentage(percentage: number): string {
    return percentage > MAX_PERCENTAGE ? `>${MAX_PERCENTAGE}%` : `${percentage}%`;
}

export function ChangeBadge({ change, unit, baseline }: ChangeBadgeProps) {
    if (change === null) {
        return null;
    }
    const isPercentage = unit === 'percent';
    const size = Math.round(Math.abs(isPercentage ? change : change / 60));
    if (size === 0) {
        const label = `Same as ${baseline}`;
        return <Badge label={isPercentage ? label : 'Same'} accessibilityLabel={label} color="textSecondary" />;
    }
    const isDecrease = change < 0;
    const amount = isPercentage ? formatPercentage(size) : formatMinutes(size);
    return (
        <Badge
            icon={isDecrease ? ArrowDown : ArrowUp}
            label={isPercentage ? `${amount} vs ${baseline}` : amount}
            accessibilityLabel={`${amount} ${isDecrease ? 'less' : 'more'} than ${baseline}`}
            color={isDecrease ? 'success' : 'warningText'}
        />
    );
}
