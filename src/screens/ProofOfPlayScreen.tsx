import type { ReactNode } from 'react';

import { Screen } from '../components/Kit/Screen';

export function ProofOfPlayScreen(): ReactNode {
    return <Screen>{null}</Screen>;
}
