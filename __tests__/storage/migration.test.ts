import { isRollupKey, parseKey } from '../../src/storage/keys';
import { createFakeStore } from '../../dev/fakeStore';
import version1 from '../../test/fixtures/storageVersion1.json';
import version2 from '../../test/fixtures/storageVersion2.json';
import { launchServices } from '../../test/serviceDriver';
import { launchWithStoredValues } from '../../test/storage/storageDriver';

/** The fixture of version 1 in a store that rejects every change after the first `changeCount`. */
function createStoreThatStops(changeCount) {
    const store = createFakeStore(Object.entries(version1).map(([key, value]) => [key, JSON.stringify(value)]));
    let remainingCount = changeCount;
    const limitCalls = changeStore => argument => {
        store.setWritesFailing(remainingCount-- <= 0);
        return changeStore(argument);
    };
    return { ...store, setMany: limitCalls(store.setMany), removeMany: limitCalls(store.removeMany) };
}

function getUserData(app) {
    return {
        preferences: app.getState().preferences,
        day: app.getDay(),
        bookmarks: app.services.bookmarks.store.getValue(),
    };
}

describe.each([0, 1, 2])('a migration that stops after %d changes to the store', changeCount => {
    it('presents the same data as a complete one', async () => {
        const expectedData = getUserData(await launchWithStoredValues(version1));

        const app = await launchServices({ store: createStoreThatStops(changeCount) });

        expect(getUserData(app)).toEqual(expectedData);
    });

    it('presents the same data after a restart', async () => {
        const expectedData = getUserData(await launchWithStoredValues(version1));
        const app = await launchServices({ store: createStoreThatStops(changeCount) });

        expect(getUserData(await app.restartServices())).toEqual(expectedData);
    });
});

describe('a migration whose write failed', () => {
    it('is written together with the next change', async () => {
        const app = await launchWithStoredValues(version1, { areWritesFailing: true });
        app.store.setWritesFailing(false);

        app.services.limits.addLimit('new.example', 5);

        expect(getUserData(await app.restartServices())).toEqual(getUserData(app));
    });
});

describe('a migration that cannot read', () => {
    it('a converted key changes nothing', async () => {
        const app = await launchWithStoredValues(version1, { failingReads: /domainLimits/ });

        expect(app.store.calls.batches).toEqual([]);
    });

    it('a converted key completes on Retry', async () => {
        const app = await launchWithStoredValues(version1, { failingReads: /domainLimits/ });

        await app.restoreReads();

        expect(app.getPendingChanges()).toHaveLength(3);
    });

    it.each([/^bookmarks/, /^backup:/])('%s still opens the other keys', async failingReads => {
        const app = await launchWithStoredValues(version1, { failingReads });

        expect(app.getLimits()).toHaveLength(4);
    });
});

describe('a limit of format 1', () => {
    function launchWithLimit(fields) {
        const limit = { id: 'a', dailyMinutes: 30, enabled: true, createdAt: '', override: null, pendingChange: null };
        return launchWithStoredValues({ formatVersion: 1, domainLimits: [{ ...limit, ...fields }] });
    }

    it.each(['www.youtube', '-bad-.com', 'example.notasuffix', 'co.uk'])(
        'for %s, which the form now refuses, can be edited',
        async domain => {
            const app = await launchWithLimit({ domain });

            app.editLimit(domain, { dailyMinutes: 10 });

            expect(app.getLimits()).toMatchObject([{ domain, dailyMinutes: 10 }]);
        },
    );

    it('loses its "Today only" raise if it is switched off', async () => {
        const override = { date: '2027-03-10', dailyMinutes: 60 };

        const app = await launchWithLimit({ domain: 'x.com', enabled: false, override });

        expect(app.getLimits()).toMatchObject([{ dailyMinutes: 30, override: null }]);
    });
});

describe('the version 2 fixture', () => {
    it('loads every preference unchanged', async () => {
        const app = await launchWithStoredValues(version2);

        expect(version2).toMatchObject(app.getState().preferences);
    });

    it('has no malformed value', async () => {
        const app = await launchWithStoredValues(version2);

        expect(app.getStorageStatus().malformedKeys).toEqual([]);
    });

    it('holds every kind of key that a launch reads, apart from the rollups', async () => {
        const listNames = keys => keys.filter(key => !isRollupKey(key)).map(key => parseKey(key).name);

        const app = await launchWithStoredValues(version2);

        expect(listNames(Object.keys(version2))).toEqual(expect.arrayContaining(listNames(app.store.calls.readKeys)));
    });

    it('loses nothing when its version is malformed', async () => {
        const expectedData = getUserData(await launchWithStoredValues(version2));

        const app = await launchWithStoredValues({ ...version2, formatVersion: '?' });

        expect(getUserData(app)).toEqual(expectedData);
    });
});
