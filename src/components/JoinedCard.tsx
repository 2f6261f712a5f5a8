import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';

interface JoinedCardProps {
    isFirst: boolean;
    isLast: boolean;
    children: ReactNode;
}

/** One row of a virtualized list, which looks like one RowGroup together with its neighbors. */
export function JoinedCard({ isFirst, isLast, children }: JoinedCardProps) {
    return <Card style={[styles.card, !isFirst && styles.joinedAbove, !isLast && styles.joinedBelow]}>{children}</Card>;
}

const styles = StyleSheet.create({
    card: { padding: 0 },
    joinedAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
    joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
