import { TOP_DOMAIN_COUNT } from '../constants/reports';
import { useColors } from '../hooks/useColors';
import { getRankColor, getTint } from '../theme/colors';
import { getRegistrableDomain } from '../utils/domain';
import { AppText } from './AppText';
import { RoundedBox } from './RoundedBox';

interface SiteAvatarProps {
    host: string;
    size?: number;
    /** The site's rank in a chart, whose series color replaces the site's own. */
    rank?: number;
}

function getTextHash(text: string): number {
    return [...text].reduce((hash, character) => (hash * 127 + character.charCodeAt(0)) % 2 ** 32, 0);
}

export function SiteAvatar({ host, size = 32, rank }: SiteAvatarProps) {
    const colors = useColors();
    const domain = getRegistrableDomain(host);
    const color = getRankColor(colors.seriesText, rank ?? getTextHash(domain) % TOP_DOMAIN_COUNT);
    return (
        <RoundedBox size={size} backgroundColor={getTint(color)}>
            <AppText
                weight="700"
                allowFontScaling={false}
                style={{ color, fontSize: size * 0.42, lineHeight: size * 0.6 }}>
                {domain.charAt(0).toUpperCase()}
            </AppText>
        </RoundedBox>
    );
}
