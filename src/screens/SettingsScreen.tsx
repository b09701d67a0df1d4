import type { ReactNode } from 'react';

import { Screen } from '../components/Kit/Screen';

export function SettingsScreen(): ReactNode {
    return <Screen>{null}</Screen>;
}
