import { useState } from 'react';
import { usePreference } from '../hooks/usePreferences';
import { useRemainingTimeText } from '../hooks/useRemainingTimeText';
import { FocusDialog } from './FocusDialog';
import { Row } from './Row';
import { TEMPORARY_BLOCK_DETAILS, TemporaryBlockDialog, type TemporaryBlockProps } from './TemporaryBlockDialog';

/** The time left of a focus or break that is in force. */
export function TemporaryBlockRow({ source, endsAt }: TemporaryBlockProps) {
    const [isDialogOpen, setDialogOpen] = useState(false);
    const remainingTimeText = useRemainingTimeText(endsAt);
    const { icon, title } = TEMPORARY_BLOCK_DETAILS[source];
    return (
        <>
            <Row
                icon={icon}
                iconColor="accent"
                title={title}
                description={remainingTimeText}
                descriptionColor="accent"
                onPress={() => setDialogOpen(true)}
            />
            {isDialogOpen && (
                <TemporaryBlockDialog source={source} endsAt={endsAt} onClose={() => setDialogOpen(false)} />
            )}
        </>
    );
}

export function FocusRow() {
    const [isDialogOpen, setDialogOpen] = useState(false);
    const { manualBlock } = usePreference('temporaryBlocks');
    const { icon, title } = TEMPORARY_BLOCK_DETAILS.manualBlock;
    if (manualBlock) {
        return <TemporaryBlockRow source="manualBlock" endsAt={manualBlock.endsAt} />;
    }
    return (
        <>
            <Row
                icon={icon}
                iconColor="accent"
                title={title}
                description="Close distracting sites for a while"
                onPress={() => setDialogOpen(true)}
            />
            {isDialogOpen && <FocusDialog onClose={() => setDialogOpen(false)} />}
        </>
    );
}
