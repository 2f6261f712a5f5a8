// The values that the rows of Settings show.
import { ACCENT_LABELS, CORNER_LABELS, SOUND_LABELS, THEME_MODE_LABELS } from '../constants/labels';
import type { Preferences } from '../types/settings';
import { formatCount, formatMinutes, formatSchedule, formatScheduleWindow } from './formatting';
import { formatPatternName, getPatternKey } from './sitePattern';

export const UNREAD_TEXT = 'Couldn’t be read';

const MAX_NAMED_SITE_COUNT = 2;

function joinParts(...parts: (string | false)[]): string {
    return parts.filter(Boolean).join(' · ');
}

export function formatSessionLimit({ sessionLimit: { minutes, sound, repeatEveryMin } }: Preferences): string {
    const repeatText = repeatEveryMin === 0 ? 'once' : `every ${formatMinutes(repeatEveryMin)}`;
    return joinParts(formatMinutes(minutes), SOUND_LABELS[sound], repeatText);
}

export function formatLimits({ domainLimits, aggregateLimit }: Preferences): string {
    const text = joinParts(
        domainLimits.length > 0 && formatCount(domainLimits.length, 'site'),
        aggregateLimit.enabled && `${formatMinutes(aggregateLimit.dailyMinutes)} for all distracting`,
    );
    return text || 'None yet';
}

export function formatWorkHours({ workHours }: Preferences): string {
    return workHours.enabled ? formatSchedule(workHours) : 'Off';
}

export function formatDistractingCount({ distractingDomains }: Preferences): string {
    return distractingDomains.length > 0 ? formatCount(distractingDomains.length, 'site') : 'None yet';
}

export function formatDistractingNames({ distractingDomains }: Preferences): string {
    const names = distractingDomains.slice(0, MAX_NAMED_SITE_COUNT).map(row => formatPatternName(getPatternKey(row)));
    const otherCount = distractingDomains.length - names.length;
    if (otherCount > 0) {
        return `${names.join(', ')} and ${otherCount} more`;
    }
    return names.join(' and ') || 'None yet. Choose your sites first.';
}

export function formatQuietHours({ nightlyBlockSchedule, workHours, settings }: Preferences): string {
    const hasWorkHoursBlock = settings.isWorkHoursBlockEnabled && workHours.enabled;
    if (nightlyBlockSchedule.enabled) {
        return joinParts(`Bedtime ${formatScheduleWindow(nightlyBlockSchedule)}`, hasWorkHoursBlock && 'work hours');
    }
    return hasWorkHoursBlock ? 'During work hours' : 'Off';
}

export function formatFeeds({ settings }: Preferences): string {
    if (settings.scrollThresholdScreenCount !== null) {
        return `Stop every ${settings.scrollThresholdScreenCount} screens`;
    }
    const text = joinParts(
        settings.shouldHideYouTubeRecommendations && 'No recommendations',
        settings.shouldHideYouTubeShorts && 'No Shorts feed',
    );
    return text || 'Off';
}

export function formatAppearance({ settings: { themeMode, accentColor, timerCorner } }: Preferences): string {
    return joinParts(THEME_MODE_LABELS[themeMode], ACCENT_LABELS[accentColor], CORNER_LABELS[timerCorner]);
}
