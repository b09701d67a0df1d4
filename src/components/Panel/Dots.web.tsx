import { memo, type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { FIXED } from '../../theme';

import type { DotsProps } from './Dots';

/** One LED's square of black, with a round hole. */
const MASK = 'M0 0H1V1H0ZM.5 .04a.46 .46 0 1 0 0 .92a.46 .46 0 1 0 0 -.92Z';

/** The black between the LEDs, laid over a frame. */
export const Dots = memo(function Dots({ width, height, scale }: DotsProps): ReactNode {
    const id = `dots${useId().replace(/\W/g, '')}`;
    return (
        <Svg
            width={width * scale}
            height={height * scale}
            viewBox={`0 0 ${width} ${height}`}
            style={StyleSheet.absoluteFill}
        >
            <Defs>
                <Pattern id={id} width={1} height={1} patternUnits="userSpaceOnUse">
                    <Path d={MASK} fill={FIXED.panel} fillRule="evenodd" />
                </Pattern>
            </Defs>
            <Rect width={width} height={height} fill={`url(#${id})`} />
        </Svg>
    );
});
