import Bookmark from 'lucide-react-native/icons/bookmark';
import ChartArea from 'lucide-react-native/icons/chart-area';
import Globe from 'lucide-react-native/icons/globe';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { HelpText } from '../components/HelpText';
import { Logo } from '../components/Logo';
import { Row } from '../components/Row';
import { RowGroup } from '../components/RowGroup';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollContent } from '../components/ScrollContent';
import { Section } from '../components/Section';
import { APP_VERSION } from '../constants/labels';
import { MAX_LIST_LENGTH, SEGMENTS_RETENTION_DAYS } from '../constants/limits';
import { layout } from '../theme/layout';

export function AboutScreen() {
    return (
        <ScreenFrame title="About" subtitle="Your data stays yours">
            <ScrollContent>
                <Card style={layout.row}>
                    <Logo size={52} />
                    <View style={layout.fill}>
                        <AppText variant="headline">Awhile</AppText>
                        <AppText variant="caption" color="textSecondary">
                            Version {APP_VERSION}
                        </AppText>
                    </View>
                </Card>
                <Section title="Stored on this phone">
                    <RowGroup>
                        <Row
                            icon={ChartArea}
                            title="Your time"
                            description={`Daily totals for each site for six months, and when you visited for ${SEGMENTS_RETENTION_DAYS} days`}
                        />
                        <Row
                            icon={Bookmark}
                            title="Your browsing"
                            description={`Tabs, bookmarks, your last ${MAX_LIST_LENGTH} pages, and the cookies and data that sites keep`}
                        />
                        <Row icon={Settings} title="Your choices" description="Limits, work hours and settings" />
                    </RowGroup>
                </Section>
                <Section title="What leaves this phone">
                    <RowGroup>
                        <Row
                            icon={Globe}
                            title="The pages you open"
                            description="Sites and your search engine see your visits, as in any browser"
                        />
                        <Row
                            icon={ShieldCheck}
                            title="The safe-browsing check"
                            description="Your phone’s own web view checks sites against its maker’s list of dangerous ones"
                        />
                    </RowGroup>
                </Section>
                <HelpText>
                    Awhile has no account, server, analytics or cloud backup. Only time in Awhile is measured.
                </HelpText>
            </ScrollContent>
        </ScreenFrame>
    );
}
