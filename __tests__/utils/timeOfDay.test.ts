import { getTimeText, parseTimeText, updateTimeText } from '../../src/utils/timeOfDay';

describe('time fields', () => {
    it.each([
        ['0', '0', 0],
        ['09', '30', 570],
        [' 9 ', '', 540],
        ['23', '59', 1439],
        ['24', '00', 0],
        ['2400', '15', 0],
        ['123', '00', 83],
        ['093', '00', 543],
        ['9:', '15', 555],
        ['٠٨', '٣٠', 510],
        ['۰۸', '۴۵', 525],
        ['०८', '१९', 499],
        ['０８', '𝟛𝟘', 510],
    ])('parses hour %j and minute %j as minute %d of the day', (hour, minute, minuteOfDay) => {
        expect(parseTimeText({ hour, minute })).toEqual({ minuteOfDay });
    });

    it.each([
        ['', '30', 'Enter an hour from 0 to 23'],
        ['24', '01', 'Enter an hour from 0 to 23'],
        ['-1', '00', 'Enter an hour from 0 to 23'],
        ['2530', '00', 'Enter an hour from 0 to 23'],
        ['9:30 pm', '00', 'Enter an hour from 0 to 23'],
        ['975', '00', 'Enter minutes from 0 to 59'],
        ['9', '300', 'Enter minutes from 0 to 59'],
        ['9', '60', 'Enter minutes from 0 to 59'],
        ['9', '.5', 'Enter minutes from 0 to 59'],
    ])('rejects hour %j and minute %j', (hour, minute, errorMessage) => {
        expect(parseTimeText({ hour, minute })).toEqual({ errorMessage });
    });

    it.each(['0930', '930', '9:30', '9.30', '9,30', '9h30', ' 09:30\n', '\u200e٠٩:٣٠', '９：３０'])(
        'distributes %j from the hour field over both fields',
        hourText => {
            expect(updateTimeText({ hour: '08', minute: '15' }, 'hour', hourText)).toEqual({
                hour: '09',
                minute: '30',
            });
        },
    );

    it.each(['9', '09', '093', '123', '9:', '9:3', '2530'])(
        'leaves the incomplete or invalid %j in the hour field',
        hourText => {
            expect(updateTimeText({ hour: '08', minute: '15' }, 'hour', hourText)).toEqual({
                hour: hourText,
                minute: '15',
            });
        },
    );

    it('pads both fields to two digits', () => {
        expect(getTimeText(545)).toEqual({ hour: '09', minute: '05' });
    });
});
