import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createPhoneStore } from '../../src/device/store';

it('reads the database "awhile", which holds the data of existing installations', async () => {
    await createAsyncStorage('awhile').setMany({ settings: '{}' });

    expect(await createPhoneStore().getMany(['settings'])).toEqual({ settings: '{}' });
});
