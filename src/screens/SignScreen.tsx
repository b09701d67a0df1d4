import type { ReactNode } from 'react';

import { Screen } from '../components/Kit/Screen';

export function SignScreen(): ReactNode {
    return <Screen>{null}</Screen>;
}
