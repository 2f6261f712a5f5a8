// These functions restate the quota rule and the storage format, and so import nothing from src/.

export function sumNumbers(numbers) {
    return numbers.reduce((sum, number) => sum + number, 0);
}

function isCoveredBy(host, limit) {
    return `.${host}`.endsWith(`.${limit.domain}`);
}

/** The time left for `host` on `date` under the loaded limits and usage; Infinity without a limit. */
export function getRemainingMs({ preferences, usage }, host, date) {
    const limits = preferences.domainLimits.filter(limit => limit.enabled && isCoveredBy(host, limit));
    const remainingTimes = limits.map(limit => {
        const { dailyMinutes } = limit.override ?? limit;
        const totals = (usage.days[date]?.totals ?? []).filter(total => isCoveredBy(total.domain, limit));
        return dailyMinutes * 60_000 - sumNumbers(totals.map(total => total.seconds * 1000 + total.remainderMs));
    });
    return Math.min(...remainingTimes);
}

/** The milliseconds on disk for each "date host", over the totals and the checkpoint. */
export function readStoredUsage(entries) {
    const usage = {};

    function addUsage(date, host, durationMs) {
        usage[`${date} ${host}`] = (usage[`${date} ${host}`] ?? 0) + durationMs;
    }

    for (const [key, text] of entries) {
        const [name, date] = key.split(':');
        if (name === 'totals') {
            JSON.parse(text).forEach(([host, seconds, , , remainderMs]) =>
                addUsage(date, host, seconds * 1000 + remainderMs),
            );
        } else if (name === 'checkpoint') {
            JSON.parse(text).forEach(([rowDate, [host, , durationMs]]) => addUsage(rowDate, host, durationMs));
        }
    }
    return usage;
}
