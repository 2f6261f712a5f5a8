import Briefcase from 'lucide-react-native/icons/briefcase';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { Row } from './Row';

export function SetWorkHoursRow() {
    const navigation = useAppNavigation();
    return (
        <Row
            icon={Briefcase}
            title="Set your work hours"
            description="See how much of them is focused"
            onPress={() => navigation.navigate('WorkHours')}
        />
    );
}
