import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useIsLargeText } from '../hooks/useWindowShape';
import type { ColorRole } from '../theme/colors';
import { layout } from '../theme/layout';
import type { MarkColor } from '../theme/markColors';
import { ROW_HEIGHT, SPACING } from '../theme/tokens';
import { getUnicodeDomain } from '../utils/url';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconBox } from './IconBox';
import { SiteAvatar } from './SiteAvatar';
import { Touchable } from './Touchable';

export interface RowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-valuetext'> {
    title: string;
    description?: string;
    icon?: LucideIcon;
    iconColor?: MarkColor;
    /** Shows this site's avatar instead of an icon. */
    host?: string;
    /** Truncates the texts. The default for a site, whose texts can be very long. */
    isTruncated?: boolean;
    descriptionColor?: ColorRole;
    /** A badge or chip beside the texts, or below them when text is large. */
    badge?: ReactNode;
    /** Defaults to a chevron when the row can be pressed. */
    trailing?: ReactNode;
    onPress?(): void;
    shouldGuardDoubleTap?: boolean;
    isDisabled?: boolean;
}

export function Row(props: RowProps) {
    const { title, description, icon, iconColor, host, descriptionColor, trailing, onPress, isDisabled } = props;
    const isLargeText = useIsLargeText();
    const maxLineCount = isLargeText ? 2 : 1;
    const lineCount = (props.isTruncated ?? host !== undefined) ? maxLineCount : undefined;
    const isDomainTitle = host !== undefined && title === getUnicodeDomain(host);
    const content = (
        <>
            {!isLargeText && icon && <IconBox icon={icon} color={iconColor} />}
            {!isLargeText && host !== undefined && <SiteAvatar host={host} />}
            <View style={layout.fill}>
                <AppText weight="500" numberOfLines={lineCount} ellipsizeMode={isDomainTitle ? 'head' : 'tail'}>
                    {title}
                </AppText>
                {description !== undefined && (
                    <AppText variant="caption" color={descriptionColor ?? 'textSecondary'} numberOfLines={lineCount}>
                        {description}
                    </AppText>
                )}
                {isLargeText && props.badge && <View style={styles.stackedBadge}>{props.badge}</View>}
            </View>
            {!isLargeText && props.badge}
            {trailing === undefined && onPress ? <Icon icon={ChevronRight} color="textSecondary" /> : trailing}
        </>
    );

    if (!onPress) {
        return <View style={[layout.row, styles.row]}>{content}</View>;
    }
    return (
        <Touchable
            role={props.role ?? 'button'}
            aria-checked={props['aria-checked']}
            aria-valuetext={props['aria-valuetext']}
            aria-label={description === undefined ? title : `${title}, ${description}`}
            hasHaptics={props['aria-checked'] !== undefined}
            shouldGuardDoubleTap={props.shouldGuardDoubleTap}
            disabled={isDisabled}
            onPress={onPress}
            style={[layout.row, styles.row, isDisabled && styles.disabled]}>
            {content}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: ROW_HEIGHT, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
    stackedBadge: { alignItems: 'flex-start', marginTop: SPACING.xs },
    disabled: { opacity: 0.45 },
});
