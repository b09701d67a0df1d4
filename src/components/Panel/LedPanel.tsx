import { memo, type ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import type { Frame } from '../../../core/draw/paint';
import { FIXED } from '../../theme';

import { Dots } from './Dots';
import { framePaths } from './framePaths';

/** With fewer screen pixels than this to an LED, dots only dim the picture and shimmer. */
const LEAST_DOT = 4;

const Colour = memo(function Colour({ colour, d }: { colour: string; d: string }): ReactNode {
    return <Path d={d} stroke={colour} strokeWidth={1} fill="none" />;
});

interface LedPanelProps {
    frame: Frame;
    /** Points to an LED. */
    scale: number;
    /** From 0 to 1. */
    glow?: number;
}

/** A frame, drawn as the LEDs that would show it. */
export const LedPanel = memo(function LedPanel({ frame, scale, glow = 1 }: LedPanelProps): ReactNode {
    const { width, height } = frame;
    const hasDots = scale * PixelRatio.get() >= LEAST_DOT;
    return (
        <View>
            <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
                <Rect width={width} height={height} fill={hasDots ? FIXED.unlit : FIXED.panel} />
                <G opacity={glow}>
                    {framePaths(frame).map((path) => (
                        <Colour key={path.colour} {...path} />
                    ))}
                </G>
            </Svg>
            {hasDots && <Dots width={width} height={height} scale={scale} />}
        </View>
    );
});
