import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Store } from '../types/device';

// Names the database file. Changing it orphans the data of existing installations.
const DATABASE_NAME = 'awhile';

export function createPhoneStore(): Store {
    return createAsyncStorage(DATABASE_NAME);
}
