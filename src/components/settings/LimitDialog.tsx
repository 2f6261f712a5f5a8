import Hourglass from 'lucide-react-native/icons/hourglass';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { View } from 'react-native';
import { MAX_DAILY_MINUTES } from '../../constants/limits';
import { DAILY_MINUTE_PRESETS, DEFAULT_DAILY_MINUTES } from '../../constants/presets';
import { useDomainField } from '../../hooks/useDomainField';
import { useRuntimeState, useToday } from '../../hooks/useRuntime';
import { useServices } from '../../hooks/useServices';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { getLimitEdit, type LimitEdit } from '../../tracking/limitEdits';
import { isStrictModeInForce } from '../../tracking/strictMode';
import type { DomainLimit } from '../../types/rules';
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

const NEW_LIMIT_EDIT: LimitEdit = {
    dailyMinutes: DEFAULT_DAILY_MINUTES,
    weekendMinutes: null,
    enabled: true,
    isTodayOnly: false,
};

export function LimitDialog({ limit, initialDomain, onClose }: LimitDialogProps) {
    const { limits } = useServices();
    const isLocked = useRuntimeState(isStrictModeInForce) && limit?.enabled === true;
    const { date } = useToday();
    const { fieldProps, setError } = useDomainField(initialDomain);
    const [edit, setEdit] = useState(() => (limit ? getLimitEdit(limit, date) : NEW_LIMIT_EDIT));

    function saveLimit() {
        const error = limit
            ? limits.updateLimit(limit, fieldProps.value, edit)
            : limits.addLimit(fieldProps.value, edit.dailyMinutes);
        setError(error);
        if (!error) {
            onClose();
        }
    }

    function deleteLimit(existingLimit: DomainLimit) {
        onClose();
        limits.deleteLimit(existingLimit);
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
