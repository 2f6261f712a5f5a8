import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { DAILY_MINUTE_PRESETS, DEFAULT_DAILY_MINUTES, SECTION_MINUTE_PRESETS } from '../../constants/presets';
import { useDomainField } from '../../hooks/useDomainField';
import { useFormVisibilityReport } from '../../hooks/useFormVisibilityReport';
import { useRuntimeState, useToday } from '../../hooks/useRuntime';
import { useServices } from '../../hooks/useServices';
import { useEffectiveTimeText } from '../../hooks/useStrictMode';
import { SPACING } from '../../theme/tokens';
import { applyLimitEdit, getLimitEdit, type LimitEdit } from '../../tracking/limitEdits';
import { isStrictModeInForce } from '../../tracking/strictMode';
import type { DomainLimit, Limit } from '../../types/rules';
import { AGGREGATE_LIMIT_NAME, formatDeferralNote } from '../../utils/limitText';
import { parsePatternInput } from '../../utils/patternInput';
import { listSectionOptions } from '../../utils/sectionOptions';
import { formatPatternAddress, getPatternKey, parsePatternKey } from '../../utils/sitePattern';
import { Columns } from '../Columns';
import { Dialog } from '../Dialog';
import { IconButton } from '../IconButton';
import { RowGroup } from '../RowGroup';
import { SwitchRow } from '../SwitchRow';
import { findRaisedMinutes } from './allowedMinutes';
import { DomainField } from './DomainField';
import { LimitEffectText } from './LimitEffectText';
import { LimitMinutesFields } from './LimitMinutesFields';
import { LimitTiming } from './LimitTiming';
import { PendingLimitText } from './PendingLimitText';

interface LimitDialogProps {
    /** Undefined when adding a domain limit. */
    limit: Limit | undefined;
    /** The pattern key that a new limit's form opens on. Its domain is accepted even without a known suffix. */
    initialPattern?: string;
    /** The pattern key of the section on screen, which is offered as a chip. */
    visibleSection?: string;
    isTodayOnlyPreselected?: boolean;
    onSaved?(): void;
    onClose(): void;
}

const NEW_LIMIT_EDIT: LimitEdit = {
    dailyMinutes: DEFAULT_DAILY_MINUTES,
    weekendMinutes: null,
    enabled: true,
    isTodayOnly: false,
};

/** The form of a domain limit and of the aggregate limit. */
export function LimitDialog(props: LimitDialogProps) {
    const { limit, visibleSection, isTodayOnlyPreselected, onSaved, onClose } = props;
    const domainLimit = limit && 'domain' in limit ? limit : undefined;
    const isAggregate = limit !== domainLimit;
    const initialPattern = domainLimit ? getPatternKey(domainLimit) : (props.initialPattern ?? '');
    const loadedHost = parsePatternKey(initialPattern).domain;

    const { limits } = useServices();
    const today = useToday();
    const isLocked = useRuntimeState(isStrictModeInForce) && limit?.enabled === true;
    const effectiveTimeText = useEffectiveTimeText();
    const { fieldProps, setError } = useDomainField(formatPatternAddress(initialPattern));
    const [isConfirmingDeletion, setConfirmingDeletion] = useState(false);
    // Untouched fields follow `limit`, which can change at midnight while the form is open.
    const [changes, setChanges] = useState<Partial<LimitEdit>>(isTodayOnlyPreselected ? { isTodayOnly: true } : {});
    useFormVisibilityReport();

    const edit = { ...(limit ? getLimitEdit(limit, today.date) : NEW_LIMIT_EDIT), ...changes };
    const editedLimit = limit && applyLimitEdit(limit, edit, today, isLocked);
    const raisedMinutes = editedLimit ? findRaisedMinutes(editedLimit, today.date) : null;
    const { pattern } = parsePatternInput(fieldProps.value, loadedHost);
    const changeFields = (fields: Partial<LimitEdit>) => setChanges({ ...changes, ...fields });

    function requestSave() {
        if (isAggregate) {
            limits.updateAggregateLimit(edit);
            return undefined;
        }
        return domainLimit
            ? limits.updateLimit(domainLimit, fieldProps.value, edit)
            : limits.addLimit(fieldProps.value, edit.dailyMinutes, { weekendMinutes: edit.weekendMinutes, loadedHost });
    }

    function saveLimit() {
        const error = requestSave();
        setError(error);
        if (!error) {
            onClose();
            onSaved?.();
        }
    }

    function deleteLimit(existingLimit: DomainLimit) {
        onClose();
        limits.deleteLimit(existingLimit);
    }

    if (domainLimit && isConfirmingDeletion) {
        return (
            <Dialog
                isDestructive
                icon={Trash}
                title="Delete this limit?"
                message={formatDeferralNote(effectiveTimeText)}
                confirmLabel="Delete"
                onConfirm={() => deleteLimit(domainLimit)}
                onCancel={() => setConfirmingDeletion(false)}
            />
        );
    }

    const domainTitle = limit ? 'Edit limit' : 'Add a limit';
    const deleteButton = domainLimit && (
        <IconButton
            icon={Trash}
            label="Delete limit"
            variant="danger"
            onPress={() => (isLocked ? setConfirmingDeletion(true) : deleteLimit(domainLimit))}
        />
    );
    return (
        <Dialog
            icon={isAggregate ? Layers : Hourglass}
            title={isAggregate ? AGGREGATE_LIMIT_NAME : domainTitle}
            confirmLabel="Save"
            onConfirm={saveLimit}
            onCancel={onClose}
            headerAction={deleteButton}
            layoutKey={edit.weekendMinutes === null ? 'daily' : 'weekend'}
            footer={limit && <LimitTiming limit={limit} edit={edit} isLocked={isLocked} onChange={changeFields} />}>
            {limit && <PendingLimitText limit={limit} />}
            <Columns gap={SPACING.lg}>
                <>
                    {!isAggregate && (
                        <DomainField
                            {...fieldProps}
                            options={listSectionOptions(pattern, visibleSection)}
                            autoFocus={initialPattern === ''}
                            readOnly={isLocked}
                        />
                    )}
                    {limit && (
                        <RowGroup>
                            <SwitchRow
                                title="Block when used up"
                                isOn={edit.enabled}
                                onChange={enabled => changeFields({ enabled })}
                            />
                        </RowGroup>
                    )}
                </>
                <>
                    <LimitMinutesFields
                        edit={edit}
                        presets={pattern?.includes('/') ? SECTION_MINUTE_PRESETS : DAILY_MINUTE_PRESETS}
                        onChange={changeFields}
                    />
                    <LimitEffectText
                        limit={{ ...(editedLimit ?? edit), raisedMinutes }}
                        isAggregate={isAggregate}
                        isNew={!limit}
                        pattern={pattern}
                    />
                </>
            </Columns>
        </Dialog>
    );
}
