import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmHost } from './src/components/Kit/confirm';
import { GestureRoot } from './src/components/Start/GestureRoot';
import { StoreGate } from './src/components/Start/StoreGate';
import { Navigation } from './src/Navigation';

export function App(): ReactNode {
    return (
        <SafeAreaProvider>
            <GestureRoot>
                <StoreGate>
                    <Navigation />
                    <ConfirmHost />
                </StoreGate>
            </GestureRoot>
        </SafeAreaProvider>
    );
}
