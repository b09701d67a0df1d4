import type { ReactNode } from 'react';

import { RADIUS, SPACE, TOUCH, TYPE, useTheme } from '../../theme';

import type { TimeFieldProps } from './TimeField';

export function TimeField({ label, time, testID, onChange }: TimeFieldProps): ReactNode {
    const theme = useTheme();
    return (
        <input
            type="time"
            aria-label={label}
            data-testid={testID}
            defaultValue={time}
            style={{
                ...TYPE.heading,
                fontFamily: 'system-ui, sans-serif',
                minHeight: TOUCH,
                paddingInline: SPACE.md,
                border: `1px solid ${theme.line}`,
                borderRadius: RADIUS.control,
                color: theme.text,
                backgroundColor: theme.ground,
                colorScheme: theme.dark ? 'dark' : 'light',
            }}
            onChange={({ target }) => onChange(target.value)}
        />
    );
}
