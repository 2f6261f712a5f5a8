import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Row } from '../Row';

/** Replaces the control of a rule that storage could not read. */
export function UnreadRuleRow({ title }: { title: string }) {
    return (
        <Row
            icon={TriangleAlert}
            iconColor="warningText"
            title={title}
            description="Couldn’t be read. Awhile keeps trying."
        />
    );
}
