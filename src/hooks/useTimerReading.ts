import { useContext } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { TimerReaderContext } from '../context/TimerReaderContext';
import type { TimerReading } from '../tracking/timerReading';
import { useRuntimeState } from './useRuntime';
import { useServices } from './useServices';

/** Re-renders only when the selection changes, compared shallowly. */
export function useTimerReading<Selection>(selectValue: (reading: TimerReading) => Selection): Selection {
    const { reports } = useServices();
    const readTimer = useContext(TimerReaderContext);
    return useRuntimeState(useShallow(state => selectValue(readTimer(state, reports.getGrouping()))));
}
