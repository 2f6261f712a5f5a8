// Keeps a tab's history in step with its page view. A commit names only a URL: whether it pushed, replaced or
// traversed is known from the app's own request, or from the page script's report, which can precede the commit,
// follow it or never arrive.
import type { CommittedNavigation, HistoryList, NavigationReport, TabHistory } from '../../types/tabHistory';
import { applyNavigation, findNearestIndex, getCurrentEntry, pushEntry, setCurrentEntry } from './historyList';

// Chromium allows a page 200 History API calls in one burst.
const MAX_QUEUE_LENGTH = 200;
// Bounds the entries that a page without the page script can evict with `replaceState`.
const MAX_INFERRED_PUSH_COUNT = 10;

type Commit = Omit<CommittedNavigation, 'kind'>;

/** A history at the current entry of `list`, with no navigation in progress. */
export function createHistory({ entries, index }: HistoryList): TabHistory {
    return { entries, index, targetIndex: null, earlyReports: [], unreportedCommits: [] };
}

/** Notes that a load of `url` has started. It adds no entry if `url` is that of the targeted or the current one. */
export function recordLoadStart(history: TabHistory, url: string): TabHistory {
    const { entries, index, targetIndex } = history;
    const matchingIndex = [targetIndex ?? index, index].find(entryIndex => entries[entryIndex]?.url === url);
    return { ...history, targetIndex: matchingIndex ?? null, unreportedCommits: [] };
}

/** Gives a failed or stopped load of `url` its entry. `isInView` is true if the engine has one for it too. */
export function recordFailure(history: TabHistory, url: string, isInView: boolean): TabHistory {
    const currentEntry = getCurrentEntry(history);
    if (currentEntry?.url === url) {
        const entry = { url, isInView: isInView || currentEntry.isInView };
        return createHistory(setCurrentEntry(history, history.index, entry));
    }
    return createHistory(
        history.targetIndex === null
            ? pushEntry(history, { url, isInView })
            : setCurrentEntry(history, history.targetIndex, { url, isInView }),
    );
}

function addUnreportedCommit(history: TabHistory, navigation: CommittedNavigation): TabHistory {
    const previousList = { entries: history.entries, index: history.index };
    return {
        ...createHistory(applyNavigation(history, navigation)),
        unreportedCommits: [...history.unreportedCommits, { navigation, previousList }].slice(-MAX_QUEUE_LENGTH),
    };
}

function inferKind(history: TabHistory, { url, canGoForward }: Commit): NavigationReport['kind'] {
    // A push leaves no forward entry.
    if (canGoForward) {
        return findNearestIndex(history, url) === undefined ? 'replace' : 'traverse';
    }
    return history.unreportedCommits.length < MAX_INFERRED_PUSH_COUNT ? 'push' : 'replace';
}

/** Returns null unless one of `earlyReports` describes `commit`. */
function applyEarlyReport(history: TabHistory, commit: Commit): TabHistory | null {
    const { earlyReports } = history;
    const reportIndex = earlyReports.findIndex(({ url }) => url === commit.url);
    const report = earlyReports[reportIndex];
    if (!report) {
        return null;
    }
    // iOS emits a single commit for a `pushState` that `replaceState` follows at once.
    const isMergedPush =
        report.kind === 'replace' && earlyReports.slice(0, reportIndex).some(({ kind }) => kind === 'push');
    return {
        ...createHistory(applyNavigation(history, { ...commit, kind: isMergedPush ? 'push' : report.kind })),
        targetIndex: report.kind === 'replace' ? history.targetIndex : null,
        earlyReports: earlyReports.slice(reportIndex + 1),
    };
}

/** `isLoadPending` is true if `commit` ends a load that the app started or was told of. */
export function recordCommit(history: TabHistory, commit: Commit, isLoadPending: boolean): TabHistory {
    const { entries, index, targetIndex } = history;
    const entry = { url: commit.url, isInView: true };
    if (targetIndex !== null && entries[targetIndex]?.url === commit.url) {
        return createHistory(setCurrentEntry(history, targetIndex, entry));
    }
    if (entries[index]?.url === commit.url) {
        return { ...history, ...setCurrentEntry(history, index, entry) };
    }
    const reportedHistory = applyEarlyReport(history, commit);
    if (reportedHistory) {
        return reportedHistory;
    }
    if (targetIndex !== null && isLoadPending) {
        // Either the engine skipped entries that had no user gesture, or the target redirected.
        const knownIndex = findNearestIndex(history, commit.url) ?? targetIndex;
        const isSkipped = targetIndex !== index && entries[targetIndex]?.isInView && entries[knownIndex]?.isInView;
        return createHistory(setCurrentEntry(history, isSkipped ? knownIndex : targetIndex, entry));
    }
    return addUnreportedCommit(history, { ...commit, kind: inferKind(history, commit) });
}

function addEarlyReport(history: TabHistory, report: NavigationReport): TabHistory {
    const isUrlUnchanged = report.url === (history.earlyReports.at(-1) ?? getCurrentEntry(history))?.url;
    return isUrlUnchanged
        ? history
        : {
              ...history,
              targetIndex: report.kind === 'push' ? null : history.targetIndex,
              earlyReports: [...history.earlyReports, report].slice(-MAX_QUEUE_LENGTH),
          };
}

/** Corrects the commit that `report` describes, or keeps `report` until that commit arrives. */
export function recordReport(history: TabHistory, report: NavigationReport): TabHistory {
    const commitIndex = history.unreportedCommits.findIndex(({ navigation }) => navigation.url === report.url);
    const commit = history.unreportedCommits[commitIndex];
    if (!commit) {
        return addEarlyReport(history, report);
    }
    const laterCommits = history.unreportedCommits.slice(commitIndex + 1);
    if (commit.navigation.kind === report.kind) {
        return { ...history, unreportedCommits: laterCommits };
    }
    const correctedList = applyNavigation(commit.previousList, { ...commit.navigation, kind: report.kind });
    return laterCommits.map(({ navigation }) => navigation).reduce(addUnreportedCommit, createHistory(correctedList));
}
