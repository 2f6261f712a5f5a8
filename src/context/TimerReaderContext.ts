import { createContext } from 'react';
import { createTimerReader } from '../tracking/timerReading';

/** Lets the parts of one timer share a reader, and so its caches. */
export const TimerReaderContext = createContext(createTimerReader());
