import { formatAxisDate } from '../../utils/formatting';

export interface AxisLabel {
    /** 0 is the left edge of the plot and 1 the right edge. */
    position: number;
    text: string;
}

const LABEL_POSITIONS = [0, 1 / 3, 2 / 3, 1];

export function getDateLabels(dates: string[], getPosition: (index: number) => number): AxisLabel[] {
    const labeledIndexes = LABEL_POSITIONS.map(position => Math.round(position * (dates.length - 1)));
    return dates.flatMap((date, index) =>
        labeledIndexes.includes(index) ? { position: getPosition(index), text: formatAxisDate(date) } : [],
    );
}
