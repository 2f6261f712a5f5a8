import { useColors } from '../hooks/useColors';
import { LEVEL_FILL_COLORS } from '../theme/usageColors';
import { getUsageLevel, getUsedFraction } from '../tracking/quota';
import type { Quota } from '../types/usage';
import { UsageBar } from './UsageBar';

export function QuotaBar({ quota }: { quota: Quota }) {
    const colors = useColors();
    const fraction = getUsedFraction(quota);
    return <UsageBar fraction={fraction} color={colors[LEVEL_FILL_COLORS[getUsageLevel(fraction)]]} />;
}
