import type { ReactNode } from 'react';

import { Screen } from '../components/Kit/Screen';

export function LayoutsScreen(): ReactNode {
    return <Screen>{null}</Screen>;
}
