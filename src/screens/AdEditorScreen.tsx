import type { ReactNode } from 'react';

import { Screen } from '../components/Kit/Screen';

export function AdEditorScreen(): ReactNode {
    return <Screen>{null}</Screen>;
}
