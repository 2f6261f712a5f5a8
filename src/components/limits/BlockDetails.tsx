import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { ActivityIndicator } from 'react-native';
import { useAccessPolicy } from '../../hooks/useAccessPolicy';
import { useColors } from '../../hooks/useColors';
import { useServices } from '../../hooks/useServices';
import { useActiveTab } from '../../hooks/useTabs';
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

/** A blocked page stays covered until the linked one commits, so the row shows that load. */
function LinkRow({ link }: { link: UnblockedLink }) {
    const { browser } = useServices();
    const { accent } = useColors();
    const isLoading = useActiveTab(tab => tab.pendingUrl !== null && tab.request?.url === link.url);
    return (
        <Row
            {...getLinkTexts(link)}
            icon={ArrowUpRight}
            aria-valuetext={isLoading ? 'Loading' : undefined}
            trailing={isLoading ? <ActivityIndicator color={accent} /> : undefined}
            onPress={() => browser.openUrl(link.url)}
        />
    );
}

/** Links to the unblocked parts of the site, and the pending changes that concern it. */
export function BlockDetails({ restriction }: { restriction: Restriction }) {
    const policy = useAccessPolicy();
    const links = listUnblockedLinks(restriction, policy);
    const pendingChanges = listRelevantPendingChanges(restriction.url, policy);
    return (
        <>
            {links.length > 0 && (
                <RowGroup>
                    {links.map(link => (
                        <LinkRow key={link.pattern} link={link} />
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
