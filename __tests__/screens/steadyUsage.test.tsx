import { screen } from '@testing-library/react-native';
import { openHistory } from '../../test/reportScreens';
import { createDailyVisits, createStoreWithRecords } from '../../test/storage/usageStore';

it.each(['1 h a day', 'Same as prior 7 days'])('after 14 days of one hour, History reads "%s"', async expectedText => {
    await openHistory({ store: createStoreWithRecords(createDailyVisits('2027-03-10', 14)) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
