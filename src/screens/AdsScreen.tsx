import type { ReactNode } from 'react';

import { Screen } from '../components/Kit/Screen';

export function AdsScreen(): ReactNode {
    return <Screen>{null}</Screen>;
}
