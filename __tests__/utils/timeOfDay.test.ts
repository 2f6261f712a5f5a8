import { getTimeText, parseTimeText } from '../../src/utils/timeOfDay';

describe('time fields', () => {
    it.each([
        ['0', '0', 0],
        ['09', '30', 570],
        [' 9 ', '', 540],
        ['23', '59', 1439],
        ['24', '00', 0],
    ])('parses hour %j and minute %j as minute %d of the day', (hour, minute, minuteOfDay) => {
        expect(parseTimeText({ hour, minute })).toEqual({ minuteOfDay });
    });

    it.each([
        ['', '30', 'Enter an hour from 0 to 23'],
        ['24', '01', 'Enter an hour from 0 to 23'],
        ['-1', '00', 'Enter an hour from 0 to 23'],
        ['9', '60', 'Enter minutes from 0 to 59'],
        ['9', '.5', 'Enter minutes from 0 to 59'],
    ])('rejects hour %j and minute %j', (hour, minute, errorMessage) => {
        expect(parseTimeText({ hour, minute })).toEqual({ errorMessage });
    });

    it('pads both fields to two digits', () => {
        expect(getTimeText(545)).toEqual({ hour: '09', minute: '05' });
    });
});
