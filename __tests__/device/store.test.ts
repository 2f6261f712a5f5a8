import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { createPhoneStore } from '../../src/device/store';

beforeEach(clearAllMockStorages);

it('reads a value that an earlier instance wrote', async () => {
    await createPhoneStore().setMany({ settings: '{}' });

    expect(await createPhoneStore().getMany(['settings'])).toEqual({ settings: '{}' });
});

it('maps a missing key to null', async () => {
    expect(await createPhoneStore().getMany(['settings'])).toEqual({ settings: null });
});

it('removes only the given keys', async () => {
    const store = createPhoneStore();
    await store.setMany({ settings: '{}', tabs: '[]' });

    await store.removeMany(['tabs']);

    expect(await store.getAllKeys()).toEqual(['settings']);
});
