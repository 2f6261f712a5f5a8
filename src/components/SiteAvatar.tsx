import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { TOP_DOMAIN_COUNT } from '../constants/reports';
import { useColors } from '../hooks/useColors';
import { useSiteIcon } from '../hooks/useSiteIcon';
import { getRankColor, getTint } from '../theme/colors';
import { getRegistrableDomain } from '../utils/domain';
import { AppText } from './AppText';
import { RADIUS_RATIO, RoundedBox } from './RoundedBox';

interface SiteAvatarProps {
    host: string;
    size?: number;
    /** The site's rank in a chart, whose series color replaces that of the site's initial. */
    rank?: number;
}

function getTextHash(text: string): number {
    return [...text].reduce((hash, character) => (hash * 127 + character.charCodeAt(0)) % 2 ** 32, 0);
}

/** The site's icon, or its initial if there is none that can be decoded. */
export function SiteAvatar({ host, size = 32, rank }: SiteAvatarProps) {
    const colors = useColors();
    const dataUrl = useSiteIcon(host);
    const [failedDataUrl, setFailedDataUrl] = useState<string>();

    if (dataUrl && dataUrl !== failedDataUrl) {
        const shape = { width: size, height: size, borderRadius: size * RADIUS_RATIO };
        return (
            <View aria-hidden>
                <Image
                    testID="siteIcon"
                    source={{ uri: dataUrl }}
                    fadeDuration={0}
                    accessibilityIgnoresInvertColors
                    onError={() => setFailedDataUrl(dataUrl)}
                    style={shape}
                />
                <View style={[styles.outline, shape, { borderColor: getTint(colors.text) }]} />
            </View>
        );
    }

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

const styles = StyleSheet.create({
    // Separates a white icon from a light surface, and a black one from a dark surface.
    outline: { position: 'absolute', borderWidth: StyleSheet.hairlineWidth },
});
