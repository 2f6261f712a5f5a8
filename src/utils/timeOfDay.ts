import { normalizeDigits } from './digits';
import { padTwoDigits } from './formatting';
import { trimInput } from './url';

/** The text of an hour field and a minute field. */
export interface TimeText {
    hour: string;
    minute: string;
}

type TimeTextResult = { minuteOfDay: number; errorMessage?: undefined } | { errorMessage: string };

/** A whole time in the hour field, in order of precedence. Each pattern captures the hour and the minute. */
const WHOLE_TIME_PATTERNS = [
    /^(\d{1,2})\s*[:.,٫h ]\s*(\d{0,2})$/i,
    /^(\d)([0-5]\d)$/,
    // Also matches 093, so that no error appears while 0930 is being typed.
    /^([01]\d|2[0-4])(\d{1,2})$/,
    /^(\d{1,2})(\d\d)$/,
];
/** A whole time that no further digit can extend: 9:30, 0930 and 930, but not 123. */
const COMPLETE_TIME = /^(\d+\D+|\d\d|[3-9])\d\d$/;

export function getTimeText(minuteOfDay: number): TimeText {
    return { hour: padTwoDigits(Math.floor(minuteOfDay / 60)), minute: padTwoDigits(minuteOfDay % 60) };
}

function normalizeText(text: string): string {
    return normalizeDigits(trimInput(text).normalize('NFKC'));
}

/** Normalizes both fields. Minutes in the hour field replace the minute field. */
function splitTimeText(text: TimeText): TimeText {
    const hourText = normalizeText(text.hour);
    const match = WHOLE_TIME_PATTERNS.map(pattern => pattern.exec(hourText)).find(Boolean);
    return { hour: match?.[1] ?? hourText, minute: match?.[2] || normalizeText(text.minute) };
}

function parseDigits(text: string): number {
    return /^\d+$/.test(text) ? Number(text) : NaN;
}

/**
 * Reads 24:00 as midnight and an empty minute as 00. The hour field may hold a whole time, such as 0930 or 9:30.
 * Error messages are shown to the user.
 */
export function parseTimeText(text: TimeText): TimeTextResult {
    const fields = splitTimeText(text);
    const hour = parseDigits(fields.hour);
    const minute = parseDigits(fields.minute || '0');
    if (hour === 24 && minute === 0) {
        return { minuteOfDay: 0 };
    }
    if (Number.isNaN(hour) || hour > 23) {
        return { errorMessage: 'Enter an hour from 0 to 23' };
    }
    if (Number.isNaN(minute) || minute > 59) {
        return { errorMessage: 'Enter minutes from 0 to 59' };
    }
    return { minuteOfDay: hour * 60 + minute };
}

/** `text` with two ASCII digits in each field. Invalid text is returned unchanged. */
export function formatTimeText(text: TimeText): TimeText {
    const result = parseTimeText(text);
    return result.errorMessage === undefined ? getTimeText(result.minuteOfDay) : text;
}

/** The text of both fields after `part` is edited. A complete time in the hour field is distributed over both. */
export function updateTimeText(text: TimeText, part: keyof TimeText, partText: string): TimeText {
    const newText = { ...text, [part]: partText };
    return COMPLETE_TIME.test(normalizeText(newText.hour)) ? formatTimeText(newText) : newText;
}
