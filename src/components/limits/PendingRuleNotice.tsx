import type { PendingChange } from '../../types/rules';
import { formatDeferredChange } from '../../utils/limitText';
import { PendingChangeNotice } from '../settings/PendingChangeNotice';

interface PendingRuleNoticeProps {
    pendingChange: PendingChange;
    ruleName: string;
}

/** A PendingChangeNotice below the row of its own rule, so its text does not repeat `ruleName`. */
export function PendingRuleNotice(props: PendingRuleNoticeProps) {
    return <PendingChangeNotice {...props} text={formatDeferredChange(props.pendingChange.change)} />;
}
