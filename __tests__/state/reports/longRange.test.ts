import { flushPromises } from '../../../test/fakeDevice';
import { launchWithStoredValues } from '../../../test/storage/storageDriver';
import { createTotalRow } from '../../../test/storage/storedValues';

const VALUES = { 'totals:2027-03-09': Array(8000).fill(createTotalRow('example.com', 1)) };

describe('a report over 8,000 rows', () => {
    it('includes every row', async () => {
        const { services } = await launchWithStoredValues(VALUES);

        const { summary } = await services.reports.loadRangeReport('week', false);

        expect(summary.seconds).toBe(8000);
    });

    it('waits for a call to the store even if the rows are cached', async () => {
        const { services, store } = await launchWithStoredValues(VALUES);
        await services.reports.loadDomainReport('example.com', 'week');
        const onReport = jest.fn();
        store.pauseOperations();

        void services.reports.loadDomainReport('example.com', 'week').then(onReport);
        await flushPromises();

        expect(onReport).not.toHaveBeenCalled();
    });
});
