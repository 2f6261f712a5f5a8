import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { layout } from '../theme/layout';
import { ROW_HEIGHT, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconBox } from './IconBox';
import { SiteAvatar } from './SiteAvatar';
import { Touchable } from './Touchable';

export interface RowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-valuetext'> {
    title: string;
    description?: string;
    icon?: LucideIcon;
    iconColor?: ColorRole;
    /** Shows this site's avatar instead of an icon. */
    host?: string;
    /** Limits each text to one line. The default for a site, whose texts can be very long. */
    isTruncated?: boolean;
    descriptionColor?: ColorRole;
    /** Defaults to a chevron when the row can be pressed. */
    trailing?: ReactNode;
    onPress?(): void;
    isDisabled?: boolean;
}

export function Row(props: RowProps) {
    const { title, description, icon, iconColor, host, descriptionColor, trailing, onPress, isDisabled } = props;
    const lineCount = (props.isTruncated ?? host !== undefined) ? 1 : undefined;
    const content = (
        <>
            {icon && <IconBox icon={icon} color={iconColor} />}
            {host !== undefined && <SiteAvatar host={host} />}
            <View style={layout.fill}>
                <AppText weight="500" numberOfLines={lineCount}>
                    {title}
                </AppText>
                {description !== undefined && (
                    <AppText variant="caption" color={descriptionColor ?? 'textSecondary'} numberOfLines={lineCount}>
                        {description}
                    </AppText>
                )}
            </View>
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
            disabled={isDisabled}
            onPress={onPress}
            style={[layout.row, styles.row, isDisabled && styles.disabled]}>
            {content}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: ROW_HEIGHT, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
    disabled: { opacity: 0.45 },
});
