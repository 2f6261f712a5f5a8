import { useCallback, useEffect, useState } from 'react';
import { MINUTE_MS } from '../constants/time';
import type { TodayReport } from '../state/reports';
import type { DomainGrouping } from '../tracking/reports/domainGrouping';
import type { CandidateDomain } from '../tracking/reports/limitSuggestions';
import type { ReportRange } from '../types/navigation';
import { useCurrentTime } from './useCurrentTime';
import { useRuntimeState } from './useRuntime';
import { useServices } from './useServices';

export interface LoadStatus {
    isReadFailing: boolean;
    retryLoad(): void;
}

interface LoadResult<Report> {
    loadReport(): Promise<Report>;
    report: Report | null;
    isReadFailing: boolean;
}

/** `report` is null while it loads. It follows counting once a minute, not every second. */
function useReport<Report>(loadReport: () => Promise<Report>) {
    const { storage } = useServices();
    const [result, setResult] = useState<LoadResult<Report> | null>(null);
    const [attemptCount, setAttemptCount] = useState(1);
    const time = useCurrentTime(MINUTE_MS);
    const preferences = useRuntimeState(state => state.preferences);
    const savedDays = useRuntimeState(state => state.usage.savedDays);
    const loadedDates = useRuntimeState(state => state.usage.loadedDates);
    const isCheckpointLoaded = useRuntimeState(state => state.usage.isCheckpointLoaded);

    useEffect(() => {
        let isCurrent = true;
        loadReport().then(
            report => isCurrent && setResult({ loadReport, report, isReadFailing: false }),
            () => isCurrent && setResult({ loadReport, report: null, isReadFailing: true }),
        );
        return () => {
            isCurrent = false;
        };
    }, [loadReport, attemptCount, time, preferences, savedDays, loadedDates, isCheckpointLoaded]);

    function retryLoad() {
        void storage.retryFailedLoads().then(() => setAttemptCount(count => count + 1));
    }

    const { report = null, isReadFailing = false } = result?.loadReport === loadReport ? result : {};
    const loadStatus: LoadStatus = { isReadFailing, retryLoad };
    return { report, loadStatus };
}

export function useDomainGrouping(): DomainGrouping {
    return useRuntimeState(useServices().reports.getGrouping);
}

/** Null until today's totals have been read. Changes every second while time is counted. */
export function useTodayReport(): TodayReport | null {
    return useRuntimeState(useServices().reports.getTodayReport);
}

export function useWeeklyReview() {
    return useReport(useServices().reports.loadWeeklyReview);
}

/** Null while loading or without data. */
export function useUsualSeconds(): number | null {
    return useReport(useServices().reports.loadUsualSeconds).report;
}

/** The most used domains of the last seven days; empty while loading. */
export function useWeekRanking(): CandidateDomain[] {
    return useReport(useServices().reports.loadWeekRanking).report ?? [];
}

/** The scrolling of the last seven days. */
export function useScrollSummary() {
    return useReport(useServices().reports.loadScrollSummary);
}

export function useRangeReport(range: ReportRange, isDistractingOnly: boolean) {
    const { reports } = useServices();
    return useReport(
        useCallback(() => reports.loadRangeReport(range, isDistractingOnly), [reports, range, isDistractingOnly]),
    );
}

export function useDomainReport(domain: string, range: ReportRange) {
    const { reports } = useServices();
    return useReport(useCallback(() => reports.loadDomainReport(domain, range), [reports, domain, range]));
}
