import Briefcase from 'lucide-react-native/icons/briefcase';
import Coffee from 'lucide-react-native/icons/coffee';
import Moon from 'lucide-react-native/icons/moon';
import Target from 'lucide-react-native/icons/target';
import { useColors } from '../../hooks/useColors';
import { useIsNarrow } from '../../hooks/useWindowShape';
import { getMarkColor } from '../../theme/markColors';
import type { BlockReason } from '../../types/rules';
import { Ring } from '../Ring';
import { SiteAvatar } from '../SiteAvatar';
import { Halo } from './Halo';

interface BlockIllustrationProps {
    /** Undefined once the block has ended. */
    reason: BlockReason | undefined;
    domain: string;
}

const SOURCE_ICONS = { nightlyBlockSchedule: Moon, workHours: Briefcase, manualBlock: Target, reminderBlock: Coffee };
const REGULAR_SIZES = { ring: 124, stroke: 7, avatar: 56, icon: 46 };
const NARROW_SIZES = { ring: 76, stroke: 5, avatar: 36, icon: 32 };

export function BlockIllustration({ reason, domain }: BlockIllustrationProps) {
    const colors = useColors();
    const sizes = useIsNarrow() ? NARROW_SIZES : REGULAR_SIZES;
    if (!reason || reason === 'quota') {
        return (
            <Ring
                size={sizes.ring}
                strokeWidth={sizes.stroke}
                arcs={[{ start: 0, end: 1, color: reason ? 'accent' : 'success' }]}>
                <SiteAvatar host={domain} size={sizes.avatar} />
            </Ring>
        );
    }
    const SourceIcon = SOURCE_ICONS[reason];
    const color = getMarkColor(colors, reason === 'nightlyBlockSchedule' ? 'bedtime' : 'accent');
    return (
        <Halo color={color}>
            <SourceIcon aria-hidden size={sizes.icon} color={color} strokeWidth={1.75} />
        </Halo>
    );
}
