import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useAccessPolicy } from '../../hooks/useAccessPolicy';
import { useServices } from '../../hooks/useServices';
import { listRelevantPendingChanges, listUnblockedLinks, type UnblockedLink } from '../../tracking/blockDetails';
import { getRuleKey } from '../../tracking/ruleChanges';
import type { Restriction } from '../../types/browser';
import { formatDeferredChange, formatSiteName } from '../../utils/limitText';
import { formatPatternName } from '../../utils/sitePattern';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { PendingChangeNotice } from '../settings/PendingChangeNotice';

function getLinkTexts({ kind, pattern }: UnblockedLink) {
    return kind === 'root'
        ? { title: `The rest of ${formatSiteName(pattern)} is open` }
        : { title: formatPatternName(pattern), description: 'Always allowed' };
}

/** Links to the unblocked parts of the site, and the pending changes that concern it. */
export function BlockDetails({ restriction }: { restriction: Restriction }) {
    const { restrictions } = useServices();
    const policy = useAccessPolicy();
    const links = listUnblockedLinks(restriction, policy);
    const pendingChanges = listRelevantPendingChanges(restriction.url, policy);
    return (
        <>
            {links.length > 0 && (
                <RowGroup>
                    {links.map(link => (
                        <Row
                            key={link.pattern}
                            {...getLinkTexts(link)}
                            icon={ArrowUpRight}

                            onPress={() => restrictions.openUnblockedUrl(link.url)}
                        />
                    ))}
                </RowGroup>
            )}
            {pendingChanges.length > 0 && (
                <RowGroup>
                    {pendingChanges.map(({ ruleName, pendingChange }) => (
                        <PendingChangeNotice
                            key={getRuleKey(pendingChange.change)}
                            pendingChange={pendingChange}
                            text={`${ruleName} · ${formatDeferredChange(pendingChange.change)}`}
                            ruleName={ruleName}
                        />
                    ))}
                </RowGroup>
            )}
        </>
    );
}
