import { screen } from '@testing-library/react-native';
import { pressButtons, renderAppWithPage } from '../../test/userActions';

it('"Take a break" blocks the site on screen for 5 min', async () => {
    const app = await renderAppWithPage({ time: '2027-03-10T10:00Z', sessionLimit: { minutes: 1 } });
    app.advanceClock(60_000);

    await pressButtons('Take a break', 'Back');

    expect(screen.getByText('Available again at 10:06')).toBeOnTheScreen();
});
