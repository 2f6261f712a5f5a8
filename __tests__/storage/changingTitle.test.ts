import { launchWithStoredValues } from '../../test/storage/storageDriver';

async function changeTitleRepeatedly({ changeCount, intervalMs }) {
    const app = await launchWithStoredValues({ settings: { backgroundPlay: true } });
    app.loadPage('example.com');
    app.reportPlayback({ isAudible: true });
    await app.advanceAndFlush(5000);
    const setMediaNotification = jest.spyOn(app.device.notifications, 'setMediaNotification');
    const earlierBatchCount = app.listBatches().length;
    for (let index = 1; index <= changeCount; index += 1) {
        app.emitPageEvent({ type: 'message', message: { type: 'title', title: `Title ${index}` } });
        await app.advanceAndFlush(intervalMs);
    }
    return { setMediaNotification, batches: app.listBatches().slice(earlierBatchCount) };
}

describe('a title that keeps changing', () => {
    it('adds no write to the twelve checkpoints of a minute', async () => {
        const { batches } = await changeTitleRepeatedly({ changeCount: 60, intervalMs: 1000 });

        expect(batches).toEqual(Array(12).fill(['checkpoint', 'session']));
    });

    it('updates the media notification once a second, ending on the last title', async () => {
        const { setMediaNotification } = await changeTitleRepeatedly({ changeCount: 20, intervalMs: 100 });

        expect(setMediaNotification.mock.calls.map(([{ title }]) => title)).toEqual([
            'Title 1',
            'Title 10',
            'Title 20',
        ]);
    });
});
