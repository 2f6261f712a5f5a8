import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { MessagePanel } from './MessagePanel';
import { ScreenBackground } from './ScreenBackground';

/** The services live outside React, so mounting the screens again loses no tabs or usage. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    render() {
        if (!this.state.hasError) {
            return this.props.children;
        }
        return (
            <ScreenBackground>
                <MessagePanel
                    icon={TriangleAlert}
                    title="Something went wrong"
                    message="This screen couldn’t be shown. Your tabs, limits and history are safe."
                    button={{
                        label: 'Back to browsing',
                        icon: RotateCw,
                        onPress: () => this.setState({ hasError: false }),
                    }}
                />
            </ScreenBackground>
        );
    }
}
