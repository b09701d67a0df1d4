import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED, RADIUS, SPACE, useTheme } from '../../theme';

import { Button } from './Button';
import { FormScroll } from './FocusScroll';
import { Label } from './Label';
import { Line } from './Line';

interface DialogProps {
    title: string;
    /** The main button. Without one, the dialog has Close alone. */
    action?: { label: string; testID?: string; danger?: boolean; disabled?: boolean; onPress(): void };
    cancelLabel?: string;
    onClose(): void;
    children?: ReactNode;
}

/** Shows while it is mounted. iOS presents one at a time, so a dialog must not open another or call `confirm`. */
export function Dialog({
    title,
    action,
    cancelLabel = action ? 'Cancel' : 'Close',
    onClose,
    children,
}: DialogProps): ReactNode {
    const theme = useTheme();
    const { top, bottom } = useSafeAreaInsets();
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            supportedOrientations={['portrait', 'landscape']}
            onRequestClose={onClose}
        >
            <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
                <View
                    style={[
                        styles.card,
                        { backgroundColor: theme.card, marginTop: top + SPACE.md, marginBottom: bottom + SPACE.md },
                    ]}
                >
                    <FormScroll keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                        <Label size="heading" role="heading">
                            {title}
                        </Label>
                        {children}
                    </FormScroll>
                    <Line style={styles.buttons}>
                        <Button grow label={cancelLabel} testID="cancel" onPress={onClose} />
                        {action && (
                            <Button
                                grow
                                kind={action.danger ? 'danger' : 'primary'}
                                label={action.label}
                                testID={action.testID}
                                disabled={action.disabled}
                                onPress={() => action.onPress()}
                            />
                        )}
                    </Line>
                </View>
            </KeyboardAvoidingView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    scrim: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: SPACE.md,
        backgroundColor: FIXED.scrim,
    },
    card: { width: '100%', maxWidth: 420, flexShrink: 1, borderRadius: RADIUS.tile },
    content: { padding: SPACE.lg, gap: SPACE.md },
    buttons: { padding: SPACE.lg, paddingTop: SPACE.xs },
});
