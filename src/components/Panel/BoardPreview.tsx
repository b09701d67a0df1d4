import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactNode, useEffect, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { Slide } from '../../../core/model/slide';
import { useAppStore } from '../../../redux/hooks';
import type { RootState } from '../../../redux/state';

import { SlideView } from './SlideView';

const BLANK: Slide = { kind: 'blank' };
const OFFLINE_GLOW = 0.3;

function LivePicture({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
    const store = useAppStore();
    const [{ status, phase }, setLink] = useState<RootState['link']>(store.getState().link);
    // The picture is drawn a frame later than the tap that changed it, so that the tile never waits for it.
    useEffect(() => {
        let frame: number | undefined;
        const catchUp = (): void => {
            frame ??= requestAnimationFrame(() => {
                frame = undefined;
                setLink(store.getState().link);
            });
        };
        catchUp();
        const unsubscribe = store.subscribe(catchUp);
        return () => {
            unsubscribe();
            if (frame !== undefined) cancelAnimationFrame(frame);
        };
    }, [store]);

    // An LED at a low level is still bright to the eye.
    const glow = phase === 'connected' ? Math.sqrt((status?.brightness ?? 100) / 100) : OFFLINE_GLOW;
    const label = status?.power === false ? 'Display off' : undefined;
    return (
        <SlideView
            slide={status?.power ? status.slide : BLANK}
            style={style}
            glow={glow}
            label={label}
            testID="board-preview"
        />
    );
}

/** What the board shows now, by its own word. It is dim while the board is offline, and costs nothing out of view. */
export const BoardPreview = memo(function BoardPreview({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
    return useIsFocused() ? <LivePicture style={style} /> : <View style={style} />;
});
