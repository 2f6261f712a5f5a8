import { usePendingChange } from '../../hooks/usePreferences';
import { useEffectiveTimeText } from '../../hooks/useStrictMode';
import { createLimitChange } from '../../tracking/ruleChanges';
import type { Limit } from '../../types/rules';
import { formatDeferredChange } from '../../utils/limitText';
import { AppText } from '../AppText';

/** The form's note on the pending change of `limit`. Renders nothing without one. */
export function PendingLimitText({ limit }: { limit: Limit }) {
    const pendingChange = usePendingChange(createLimitChange(limit));
    const timeText = useEffectiveTimeText(pendingChange?.effectiveAt);
    if (!pendingChange) {
        return null;
    }
    return (
        <AppText variant="caption" color="warningText">
            {`${formatDeferredChange(pendingChange.change)} ${timeText}. A new edit replaces that change.`}
        </AppText>
    );
}
