import Plus from 'lucide-react-native/icons/plus';
import { TabCard } from '../components/browser/TabCard';
import { IconButton } from '../components/IconButton';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScreenList } from '../components/ScreenList';
import { MAX_TAB_COUNT } from '../constants/limits';
import { useServices } from '../hooks/useServices';
import { useBrowserState } from '../hooks/useTabs';
import type { ScreenProps } from '../types/navigation';

export function TabsScreen({ navigation }: ScreenProps<'Tabs'>) {
    const { openTab, selectTab } = useServices().tabs;
    const { tabs, activeTabId } = useBrowserState(state => state);
    const isAtMaximum = tabs.length >= MAX_TAB_COUNT;
    const countText = `${tabs.length} of ${MAX_TAB_COUNT} open`;

    function showNewTab() {
        openTab();
        navigation.goBack();
    }

    function showTab(tabId: string) {
        selectTab(tabId);
        navigation.goBack();
    }

    return (
        <ScreenFrame
            title="Tabs"
            subtitle={isAtMaximum ? `${countText} · Close one first` : countText}
            action={
                <IconButton
                    icon={Plus}
                    label="New tab"
                    variant="primary"
                    isDisabled={isAtMaximum}
                    onPress={showNewTab}
                />
            }>
            <ScreenList
                items={tabs}
                initialIndex={tabs.findIndex(tab => tab.id === activeTabId)}
                getKey={tab => tab.id}
                renderRow={tab => (
                    <TabCard tab={tab} isActive={tab.id === activeTabId} onSelect={() => showTab(tab.id)} />
                )}
            />
        </ScreenFrame>
    );
}
