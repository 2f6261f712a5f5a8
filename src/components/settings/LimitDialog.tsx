import Hourglass from 'lucide-react-native/icons/hourglass';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { View } from 'react-native';
import { MAX_DAILY_MINUTES } from '../../constants/limits';
import { DAILY_MINUTE_PRESETS, DEFAULT_DAILY_MINUTES } from '../../constants/presets';
import { useDomainField } from '../../hooks/useDomainField';
import { useServices } from '../../hooks/useServices';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import type { LimitEdit } from '../../tracking/limitChanges';
import type { DomainLimit } from '../../types/settings';
import { AppText } from '../AppText';
import { Columns } from '../Columns';
import { Dialog } from '../Dialog';
import { IconButton } from '../IconButton';
import { RowGroup } from '../RowGroup';
import { SwitchRow } from '../SwitchRow';
import { DomainField } from './DomainField';
import { LimitTiming } from './LimitTiming';
import { MinutesControl } from './MinutesControl';

interface LimitDialogProps {
    /** Undefined when adding a limit. */
    limit: DomainLimit | undefined;
    initialDomain: string;
    onClose(): void;
}

function getInitialEdit(limit: DomainLimit | undefined, isLocked: boolean): LimitEdit {
    if (!limit) {
        return { dailyMinutes: DEFAULT_DAILY_MINUTES, enabled: true, isTodayOnly: false };
    }
    if (limit.override && !isLocked) {
        return { dailyMinutes: limit.override.dailyMinutes, enabled: limit.enabled, isTodayOnly: true };
    }
    const { dailyMinutes, enabled } = limit.pendingChange?.kind === 'update' ? limit.pendingChange : limit;
    return { dailyMinutes, enabled, isTodayOnly: false };
}

export function LimitDialog({ limit, initialDomain, onClose }: LimitDialogProps) {
    const { domainLimits } = useServices();
    const isLocked = limit !== undefined && domainLimits.isLimitLocked(limit);
    const { fieldProps, setError } = useDomainField(initialDomain);
    const [edit, setEdit] = useState(() => getInitialEdit(limit, isLocked));

    function saveLimit() {
        const error = limit
            ? domainLimits.updateLimit(limit, fieldProps.value, edit)
            : domainLimits.addLimit(fieldProps.value, edit.dailyMinutes);
        setError(error);
        if (!error) {
            onClose();
        }
    }

    function deleteLimit(existingLimit: DomainLimit) {
        onClose();
        domainLimits.deleteLimit(existingLimit);
    }

    return (
        <Dialog
            icon={Hourglass}
            title={limit ? 'Edit limit' : 'Add a limit'}
            confirmLabel="Save"
            onConfirm={saveLimit}
            onCancel={onClose}
            footer={limit && <LimitTiming limit={limit} edit={edit} isLocked={isLocked} onChange={setEdit} />}
            headerAction={
                limit && (
                    <IconButton icon={Trash} label="Delete limit" variant="danger" onPress={() => deleteLimit(limit)} />
                )
            }>
            <Columns gap={SPACING.lg}>
                <>
                    <DomainField {...fieldProps} autoFocus={initialDomain === ''} readOnly={isLocked} />
                    {limit && (
                        <RowGroup>
                            <SwitchRow
                                title="Block when used up"
                                isOn={edit.enabled}
                                onChange={enabled => setEdit({ ...edit, enabled })}
                            />
                        </RowGroup>
                    )}
                </>
                <View style={layout.tightStack}>
                    <AppText variant="overline" color="textSecondary">
                        {limit ? 'Time allowed' : 'Each day'}
                    </AppText>
                    <MinutesControl
                        label="Daily limit"
                        minutes={edit.dailyMinutes}
                        maxMinutes={MAX_DAILY_MINUTES}
                        presets={DAILY_MINUTE_PRESETS}
                        onChange={dailyMinutes => setEdit({ ...edit, dailyMinutes })}
                    />
                </View>
            </Columns>
        </Dialog>
    );
}
