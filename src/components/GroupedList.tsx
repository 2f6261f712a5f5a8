import { JoinedCard } from './JoinedCard';
import { ScreenList, type ScreenListProps } from './ScreenList';

/** A ScreenList whose rows look like one RowGroup. */
export function GroupedList<Item>({ renderRow, ...listProps }: ScreenListProps<Item>) {
    const lastIndex = listProps.items.length - 1;
    return (
        <ScreenList
            {...listProps}
            renderRow={(item, index) => (
                <JoinedCard isFirst={index === 0} isLast={index === lastIndex}>
                    {renderRow(item, index)}
                </JoinedCard>
            )}
        />
    );
}
