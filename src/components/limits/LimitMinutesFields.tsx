import { View } from 'react-native';
import { MAX_DAILY_MINUTES } from '../../constants/limits';
import { layout } from '../../theme/layout';
import type { LimitEdit } from '../../tracking/limitEdits';
import { AppText } from '../AppText';
import { RowGroup } from '../RowGroup';
import { MinutesControl } from '../settings/MinutesControl';
import { SwitchRow } from '../SwitchRow';

interface MinutesFieldProps {
    heading: string;
    label: string;
    minutes: number;
    presets: number[];
    onChange(minutes: number): void;
}

interface LimitMinutesFieldsProps {
    edit: LimitEdit;
    presets: number[];
    onChange(fields: Partial<LimitEdit>): void;
}

function MinutesField({ heading, ...controlProps }: MinutesFieldProps) {
    return (
        <View style={layout.tightStack}>
            <AppText variant="overline" color="textSecondary">
                {heading}
            </AppText>
            <MinutesControl {...controlProps} maxMinutes={MAX_DAILY_MINUTES} />
        </View>
    );
}

export function LimitMinutesFields({ edit, presets, onChange }: LimitMinutesFieldsProps) {
    return (
        <>
            <MinutesField
                heading={edit.weekendMinutes === null ? 'Each day' : 'Monday to Friday'}
                label="Daily limit"
                minutes={edit.dailyMinutes}
                presets={presets}
                onChange={dailyMinutes => onChange({ dailyMinutes })}
            />
            <RowGroup>
                <SwitchRow
                    title="Different on weekends"
                    isOn={edit.weekendMinutes !== null}
                    onChange={isOn => onChange({ weekendMinutes: isOn ? edit.dailyMinutes : null })}
                />
            </RowGroup>
            {edit.weekendMinutes !== null && (
                <MinutesField
                    heading="Saturday and Sunday"
                    label="Weekend limit"
                    minutes={edit.weekendMinutes}
                    presets={presets}
                    onChange={weekendMinutes => onChange({ weekendMinutes })}
                />
            )}
        </>
    );
}
