import { type ReactNode, useRef } from 'react';
import { type HostInstance, ScrollView, type ScrollViewProps, View } from 'react-native';

/** Shows a field's label too. */
const LABEL_ROOM = 24;

/** Scrolls to the field that is being typed in whenever its own height changes, as it does for the keyboard. */
export function FocusScroll({ contentContainerStyle, children, ...rest }: ScrollViewProps): ReactNode {
    const scroll = useRef<ScrollView>(null);
    const content = useRef<View>(null);
    const focused = useRef<HostInstance>(null);
    const reveal = (): void => {
        if (!content.current) return;
        focused.current?.measureLayout(content.current, (_x, y) => scroll.current?.scrollTo({ y: y - LABEL_ROOM }));
    };
    return (
        <ScrollView ref={scroll} onLayout={reveal} {...rest}>
            <View
                ref={content}
                collapsable={false}
                style={contentContainerStyle}
                onFocus={({ target }) => (focused.current = target as HostInstance)}
                onBlur={() => (focused.current = null)}
            >
                {children}
            </View>
        </ScrollView>
    );
}
