import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';

interface UnreadSectionProps {
    title: string;
    /** What could not be read: "your limits". */
    subject: string;
}

/** Replaces a section of the start page whose data could not be read. */
export function UnreadSection({ title, subject }: UnreadSectionProps) {
    const navigation = useAppNavigation();
    return (
        <Section title={title}>
            <RowGroup>
                <Row
                    icon={TriangleAlert}
                    iconColor="warningText"
                    title={`Couldn’t read ${subject}`}
                    description="Nothing is lost. See what to do."
                    onPress={() => navigation.navigate('Settings')}
                />
            </RowGroup>
        </Section>
    );
}
