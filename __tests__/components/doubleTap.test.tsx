import { fireEvent, render, screen } from '@testing-library/react-native';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { Button } from '../../src/components/Button';
import { Chip } from '../../src/components/Chip';
import { IconButton } from '../../src/components/IconButton';
import { Row } from '../../src/components/Row';
import { ServicesContext } from '../../src/context/ServicesContext';
import { createServices } from '../../src/state/createServices';
import { createFakeDevice } from '../../test/fakeDevice';

const onPress = jest.fn();

function pressButton(name, event?) {
    fireEvent.press(screen.getByRole('button', { name }), event);
}

function tapButton(name, touch) {
    pressButton(name, { nativeEvent: { pageX: 200, pageY: 300, ...touch } });
}

beforeEach(async () => {
    const services = createServices(createFakeDevice());
    await services.loadPromise;
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    render(
        <ServicesContext value={services}>
            <Button label="Save" onPress={onPress} />
            <Button label="Next" isRepeatable onPress={onPress} />
            <IconButton icon={X} label="Close" onPress={onPress} />
            <IconButton icon={Trash} label="Remove" onPress={onPress} />
            <IconButton icon={Plus} label="Increase" onPress={onPress} />
            <Chip label="Add" onPress={onPress} />
            <Row title="Open" onPress={onPress} />
        </ServicesContext>,
    );
    // Replaces the previous test's last tap.
    pressButton('Open');
    onPress.mockClear();
});

describe('double tap guard', () => {
    it.each(['Save', 'Close', 'Remove', 'Add'])('ignores the second tap on %s', name => {
        tapButton(name, { timestamp: 1000 });

        tapButton(name, { timestamp: 1150 });

        expect(onPress).toHaveBeenCalledTimes(1);
    });

    it.each(['Next', 'Increase', 'Open'])('accepts the second tap on %s', name => {
        tapButton(name, { timestamp: 1000 });

        tapButton(name, { timestamp: 1150 });

        expect(onPress).toHaveBeenCalledTimes(2);
    });

    it('ignores a second tap that lands on another control', () => {
        tapButton('Save', { timestamp: 1000 });

        tapButton('Open', { timestamp: 1150, pageX: 208, pageY: 290 });

        expect(onPress).toHaveBeenCalledTimes(1);
    });

    it('ignores a second tap whose event is delivered late', () => {
        tapButton('Save', { timestamp: 1000 });
        jest.advanceTimersByTime(2000);

        tapButton('Open', { timestamp: 1150 });

        expect(onPress).toHaveBeenCalledTimes(1);
    });

    it.each([
        ['a tap after 400 ms', { timestamp: 1400 }],
        ['a fast tap 44 pt away', { timestamp: 1050, pageY: 344 }],
        ['a keyboard press', { timestamp: 1050, pageX: 0, pageY: 0 }],
        ['a screen reader press', { pageX: undefined, pageY: undefined }],
    ])('accepts %s', (_, touch) => {
        tapButton('Remove', { timestamp: 1000 });

        tapButton('Remove', touch);

        expect(onPress).toHaveBeenCalledTimes(2);
    });
});
