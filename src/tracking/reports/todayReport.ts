import type { UsageSegment } from '../../types/usage';
import { isHostInDomain } from '../../utils/domain';
import { SESSION_TIMEOUT_MS } from '../session';

/** How often `domain` came on screen: after another site, or after a pause long enough to end a session. */
export function countOpens(segments: UsageSegment[], domain: string): number {
    const visibleSegments = segments.filter(segment => !segment.background);
    return visibleSegments.filter((segment, index) => {
        const previous = visibleSegments[index - 1];
        const isSameVisit =
            previous && isHostInDomain(previous.domain, domain) && segment.start - previous.end < SESSION_TIMEOUT_MS;
        return isHostInDomain(segment.domain, domain) && !isSameVisit;
    }).length;
}
