import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Columns } from '../components/Columns';
import { DecisionLayout } from '../components/DecisionLayout';
import { HelpText } from '../components/HelpText';
import { Logo } from '../components/Logo';
import { Row } from '../components/Row';
import { RowGroup } from '../components/RowGroup';
import { ScreenBackground } from '../components/ScreenBackground';
import { BackupDialog } from '../components/settings/BackupDialog';
import { RestoreButton } from '../components/settings/RestoreButton';
import { useServices } from '../hooks/useServices';
import { useIsNarrow } from '../hooks/useWindowShape';
import { layout } from '../theme/layout';
import { SPACING } from '../theme/tokens';
import type { ScreenProps } from '../types/navigation';

const HIGHLIGHTS = [
    { icon: Timer, title: 'See time pass', description: 'A small timer floats over every page' },
    { icon: Hourglass, title: 'Give each site a limit', description: 'It closes when the time is used up' },
    { icon: ShieldCheck, title: 'Yours alone', description: 'No account. Your usage stays on this phone' },
];

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
    const { setup } = useServices();
    const isNarrow = useIsNarrow();
    return (
        <ScreenBackground>
            <DecisionLayout
                contentStyle={styles.content}
                primaryButton={<Button label="Choose my limits" onPress={() => navigation.navigate('Setup')} />}
                secondaryButton={
                    <View style={layout.wrapRow}>
                        <Button
                            label="Just browse"
                            variant="plain"
                            onPress={setup.skipSetup}
                            style={styles.secondaryButton}
                        />
                        <RestoreButton style={styles.secondaryButton} />
                    </View>
                }>
                <Columns gap={isNarrow ? SPACING.md : SPACING.xxl}>
                    <>
                        <View style={!isNarrow && styles.logo}>
                            <Logo size={isNarrow ? 44 : 72} />
                        </View>
                        <AppText role="heading" variant={isNarrow ? 'title' : 'display'}>
                            {'Browse awhile.\nThen get on with your\u00a0day.'}
                        </AppText>
                        <AppText variant={isNarrow ? 'body' : 'headline'} weight="400" color="textSecondary">
                            {'Every site stays open to you.\nYou decide for how long.'}
                        </AppText>
                    </>
                    <View>
                        <RowGroup>
                            {HIGHLIGHTS.map(highlight => (
                                <Row key={highlight.title} {...highlight} iconColor="accent" />
                            ))}
                        </RowGroup>
                        <HelpText>Only time in Awhile is measured, not time in other apps or browsers.</HelpText>
                    </View>
                </Columns>
            </DecisionLayout>
            <BackupDialog />
        </ScreenBackground>
    );
}

const styles = StyleSheet.create({
    content: { justifyContent: 'center', paddingTop: SPACING.lg },
    secondaryButton: { flexGrow: 1, paddingHorizontal: SPACING.sm },
    logo: { marginBottom: SPACING.md },
});
