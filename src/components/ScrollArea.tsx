import { useState } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Divider } from './Divider';

/** Scrolling content above fixed buttons. A divider appears when there is more to scroll to. */
export function ScrollArea(scrollViewProps: ScrollViewProps) {
    const [height, setHeight] = useState(Infinity);
    const [contentHeight, setContentHeight] = useState(0);
    return (
        <>
            <ScrollView
                {...scrollViewProps}
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
                onContentSizeChange={(_width, newHeight) => setContentHeight(newHeight)}
            />
            {contentHeight - height > SPACING.sm && <Divider />}
        </>
    );
}
