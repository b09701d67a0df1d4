import { memo, type ReactNode, useId } from 'react';
import { PixelRatio } from 'react-native';
import Svg, { Defs, G, Path, Pattern, Rect } from 'react-native-svg';

import type { Frame } from '../../../core/draw/paint';
import { FIXED } from '../../theme';

import { framePaths } from './framePaths';

/** One LED's square of black, with a round hole. */
const MASK = 'M0 0H1V1H0ZM.5 .04a.46 .46 0 1 0 0 .92a.46 .46 0 1 0 0 -.92Z';
/** With fewer screen pixels than this to an LED, dots only dim the picture and shimmer. */
const LEAST_DOT = 4;

const Dots = memo(function Dots({ width, height }: { width: number; height: number }): ReactNode {
    const id = `dots${useId().replace(/\W/g, '')}`;
    return (
        <>
            <Defs>
                <Pattern id={id} width={1} height={1} patternUnits="userSpaceOnUse">
                    <Path d={MASK} fill={FIXED.panel} fillRule="evenodd" />
                </Pattern>
            </Defs>
            <Rect width={width} height={height} fill={`url(#${id})`} />
        </>
    );
});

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
        <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
            <Rect width={width} height={height} fill={hasDots ? FIXED.unlit : FIXED.panel} />
            <G opacity={glow}>
                {framePaths(frame).map((path) => (
                    <Colour key={path.colour} {...path} />
                ))}
            </G>
            {hasDots && <Dots width={width} height={height} />}
        </Svg>
    );
});
