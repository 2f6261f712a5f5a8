import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../theme/layout';
import { SPACING } from '../theme/tokens';

export function ScrollContent({ children }: { children: ReactNode }) {
    const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
    return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[layout.pageColumn, { paddingBottom }]}>
            {children}
        </ScrollView>
    );
}
