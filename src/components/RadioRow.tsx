import Check from 'lucide-react-native/icons/check';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface RadioRowProps extends Omit<RowProps, 'trailing'> {
    isSelected: boolean;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps) {
    const checkMark = isSelected ? <Icon icon={Check} size={20} color="accent" /> : null;
    return <Row {...rowProps} role="radio" aria-checked={isSelected} trailing={checkMark} />;
}
