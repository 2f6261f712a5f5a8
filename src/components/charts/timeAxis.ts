import { scaleLinear } from 'd3-scale';

interface AxisTick {
    seconds: number;
    label: string;
}

const MIN_AXIS_SECONDS = 2 * 60;
const MAX_MINUTE_AXIS_SECONDS = 2 * 3600;

/** Whole-number ticks from zero to at least `maxSeconds`, in minutes or in hours. */
export function getTimeTicks(maxSeconds: number, intervalCount: number): AxisTick[] {
    const [unitSeconds, unit] = maxSeconds > MAX_MINUTE_AXIS_SECONDS ? [3600, 'h'] : [60, 'm'];
    const maxUnits = Math.max(maxSeconds, MIN_AXIS_SECONDS) / unitSeconds;
    const [, niceStep = Math.ceil(maxUnits)] = scaleLinear().domain([0, maxUnits]).ticks(intervalCount);
    const step = Math.max(1, niceStep);
    return Array.from({ length: Math.ceil(maxUnits / step) + 1 }, (_, index) => ({
        seconds: index * step * unitSeconds,
        label: index === 0 ? '0' : `${index * step} ${unit}`,
    }));
}
