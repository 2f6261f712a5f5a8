import { version } from '../../package.json';
import { APP_VERSION } from '../../src/constants/labels';

it('shows the version of package.json', () => {
    expect(APP_VERSION).toBe(version);
});
