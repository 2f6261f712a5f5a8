import Wind from 'lucide-react-native/icons/wind';
import { useColors } from '../../hooks/useColors';
import { Icon } from '../Icon';
import { Halo } from '../limits/Halo';
import { Ring } from '../Ring';

/** The interstitial's illustration. `progress` runs from 0 to 1. */
export function CountdownRings({ progress }: { progress: number }) {
    return (
        <Halo color={useColors().accent}>
            <Ring size={104} strokeWidth={5} arcs={[{ start: 0, end: progress, color: 'accent' }]}>
                <Icon icon={Wind} size={38} color="accent" />
            </Ring>
        </Halo>
    );
}
