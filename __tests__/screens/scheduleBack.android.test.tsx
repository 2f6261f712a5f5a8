import { renderApp } from '../../test/renderApp';
import { fillField, getControl, pressButtons, pressSystemBack } from '../../test/userActions';

it('saves a time that is still being typed on system Back', async () => {
    await renderApp();
    await pressButtons('Settings', 'Work hours');
    fillField('End hour', '16');

    await pressSystemBack();

    expect(getControl('Work hours, Mon–Fri · 09:00–16:00')).toBeOnTheScreen();
});
