import type { ReactNode } from 'react';

import { Screen } from '../components/Kit/Screen';

export function ControlsScreen(): ReactNode {
    return <Screen>{null}</Screen>;
}
