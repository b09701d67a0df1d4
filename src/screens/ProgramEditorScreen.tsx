import type { ReactNode } from 'react';

import { Screen } from '../components/Kit/Screen';

export function ProgramEditorScreen(): ReactNode {
    return <Screen>{null}</Screen>;
}
