import type { ReactNode } from 'react';

import { Screen } from '../components/Kit/Screen';

export function LayoutEditorScreen(): ReactNode {
    return <Screen>{null}</Screen>;
}
