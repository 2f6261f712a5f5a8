import type { UsageSegment } from '../../types/usage';
import { isHostInDomain } from '../../utils/domain';
import { getPatternKey, isPatternWithin, parsePatternKey } from '../../utils/sitePattern';
import { SESSION_TIMEOUT_MS } from '../session';

/**
 * How often `pattern` came on screen: after another site, or after a pause of at least `SESSION_TIMEOUT_MS`.
 * For a section, the segments of the rest of its site are ignored.
 */
export function countOpens(segments: UsageSegment[], pattern: string): number {
    const { domain } = parsePatternKey(pattern);
    const visibleSegments = segments
        .filter(segment => !segment.background)
        .filter(segment => !isHostInDomain(segment.domain, domain) || isPatternWithin(getPatternKey(segment), pattern));
    return visibleSegments.filter((segment, index) => {
        const previous = visibleSegments[index - 1];
        const isSameVisit =
            previous && isHostInDomain(previous.domain, domain) && segment.start - previous.end < SESSION_TIMEOUT_MS;
        return isHostInDomain(segment.domain, domain) && !isSameVisit;
    }).length;
}
