import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { FIXED } from '../../theme';

interface DotsProps {
    /** In LEDs. */
    width: number;
    height: number;
    /** Points to an LED. */
    scale: number;
}

/** As shares of an LED: the gap between two, and the side of the diamond where four meet. */
const [GAP, DIAMOND] = [0.08, 0.5];
/** How far a diagonal runs across, past a corner, to the edge of its diamond. */
const LEAD = DIAMOND / 2 / Math.SQRT2;

const lines = (count: number, line: (index: number) => string): string =>
    Array.from({ length: count + 1 }, (_, index) => line(index)).join('');

/**
 * The black between the LEDs, laid over a frame: a grid, with dashed diagonals that round each LED's corners. A pattern
 * would drift off the LEDs, since phones round its tile to whole pixels. In an `Svg` of its own it is drawn only once.
 */
export const Dots = memo(function Dots({ width, height, scale }: DotsProps): ReactNode {
    const grid = lines(width, (x) => `M${x} 0V${height}`) + lines(height, (y) => `M0 ${y}H${width}`);
    const diagonals = lines(width + height, (index) => {
        const [x, y] = [Math.max(0, index - height), Math.max(0, height - index)];
        const run = Math.min(width - x, height - y) + 2 * LEAD;
        return `M${x - LEAD} ${y - LEAD}l${run} ${run}`;
    });
    return (
        <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`} style={styles.layer}>
            <Path d={grid} fill="none" stroke={FIXED.panel} strokeWidth={GAP} />
            <Path
                d={diagonals}
                fill="none"
                stroke={FIXED.panel}
                strokeWidth={DIAMOND}
                strokeDasharray={[DIAMOND, Math.SQRT2 - DIAMOND]}
            />
        </Svg>
    );
});

// Not fully black, so that the picture stays bright enough for sunlight.
const styles = StyleSheet.create({ layer: { ...StyleSheet.absoluteFill, opacity: 0.75 } });
