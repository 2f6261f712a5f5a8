import { padTwoDigits } from './formatting';

/** The text of an hour field and a minute field. */
export interface TimeText {
    hour: string;
    minute: string;
}

export type TimeTextResult = { minuteOfDay: number; errorMessage?: undefined } | { errorMessage: string };

export function getTimeText(minuteOfDay: number): TimeText {
    return { hour: padTwoDigits(Math.floor(minuteOfDay / 60)), minute: padTwoDigits(minuteOfDay % 60) };
}

function parseDigits(text: string): number {
    const digits = text.normalize('NFKC').trim();
    return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** Reads 24:00 as midnight and an empty minute as 00. Error messages are shown to the user. */
export function parseTimeText(text: TimeText): TimeTextResult {
    const hour = parseDigits(text.hour);
    const minute = parseDigits(text.minute.trim() || '0');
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
