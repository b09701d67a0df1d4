import { type ReactNode, useId } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { PRESSED, TOUCH } from '../../theme';

import { fellThrough } from './doubleTap';

export interface TapProps extends Omit<PressableProps, 'style' | 'children'> {
    /** What a screen reader says, if not the text inside. */
    label?: string;
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
}

/** Anything that can be tapped: large enough for a thumb, dimmed while pressed, and a button unless `role` says otherwise. */
export function Tap({ label, style, disabled, onPress, ...rest }: TapProps): ReactNode {
    const ownId = useId();
    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={disabled}
            style={({ pressed }) => [styles.tap, style, pressed && PRESSED, disabled && styles.off]}
            onPress={(event) => fellThrough(rest.testID ?? ownId, event?.nativeEvent ?? {}) || onPress?.(event)}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    tap: { minWidth: TOUCH, minHeight: TOUCH, alignItems: 'center', justifyContent: 'center', userSelect: 'none' },
    off: { opacity: 0.4 },
});
