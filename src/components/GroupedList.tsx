import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { ScreenList, type ScreenListProps } from './ScreenList';

/** A ScreenList whose rows look like one RowGroup. */
export function GroupedList<Item>({ renderRow, ...listProps }: ScreenListProps<Item>) {
    const lastIndex = listProps.items.length - 1;
    return (
        <ScreenList
            {...listProps}
            renderRow={(item, index) => (
                <Card style={[styles.row, index > 0 && styles.joinedAbove, index < lastIndex && styles.joinedBelow]}>
                    {renderRow(item, index)}
                </Card>
            )}
        />
    );
}

const styles = StyleSheet.create({
    row: { padding: 0 },
    joinedAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
    joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
