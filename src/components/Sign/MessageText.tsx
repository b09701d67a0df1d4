import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { FILL_INS, type FillIn } from '../../../core/model/fillIns';
import { LIMITS } from '../../../core/model/limits';
import { type Selection, withFillIn } from '../../../core/model/signs';
import { SPACE } from '../../theme';
import { Label } from '../Kit/Label';
import { Line } from '../Kit/Line';
import { TextField } from '../Kit/TextField';

import { Chip } from './Chip';

const FILL_IN_WORDS: Record<FillIn, [short: string, spoken: string]> = {
    home: ['Home', 'the home team’s name'],
    away: ['Away', 'the away team’s name'],
    time: ['Time', 'the time'],
    date: ['Date', 'the date'],
};

/** The count of characters shows from here on. */
const NEARLY_FULL = 0.8 * LIMITS.text;

interface MessageTextProps {
    text: string;
    onChange(text: string): void;
    error: string | undefined;
    kind: string;
}

/** The words of a message, with buttons that put a fill-in at the caret. */
export function MessageText({ text, onChange, error, kind }: MessageTextProps): ReactNode {
    // The caret is counted from the end, where it stays put while the user types.
    const fromEnd = useRef<Selection>({ start: 0, end: 0 });
    const typed = useRef(text);
    const insert = (name: FillIn): void => {
        const { start, end } = typed.current === text ? fromEnd.current : { start: 0, end: 0 };
        const next = withFillIn(text, { start: text.length - start, end: text.length - end }, name);
        const rest = next.text.length - next.caret;
        fromEnd.current = { start: rest, end: rest };
        change(next.text);
    };
    const change = (next: string): void => {
        typed.current = next;
        onChange(next);
    };
    const select = ({ start, end }: Selection): void => {
        const back = (at: number): number => Math.max(0, typed.current.length - at);
        fromEnd.current = { start: back(start), end: back(end) };
    };
    const count = [...text.normalize('NFC')].length;
    const tooLong = count > LIMITS.text ? `Use at most ${LIMITS.text} characters. This has ${count}.` : undefined;
    return (
        <>
            <TextField
                multiline
                label="Text"
                placeholder="Type what the board should say"
                value={text}
                error={tooLong ?? error}
                hint={count >= NEARLY_FULL ? `${count} of ${LIMITS.text} characters` : undefined}
                testID={`${kind}-text`}
                style={styles.input}
                onChangeText={change}
                onFocus={() => (typed.current = text)}
                onSelectionChange={({ nativeEvent }) => select(nativeEvent.selection)}
            />
            <View style={styles.group}>
                <Label size="small" tone="quiet">
                    Insert a team’s name, the time or the date
                </Label>
                <Line wrap>
                    {FILL_INS.map((name) => (
                        <Chip
                            key={name}
                            text={FILL_IN_WORDS[name][0]}
                            label={`Insert ${FILL_IN_WORDS[name][1]}`}
                            testID={`${kind}-insert-${name}`}
                            style={styles.fillIn}
                            onPress={() => insert(name)}
                        />
                    ))}
                </Line>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    input: { minHeight: 72, maxHeight: 160 },
    group: { gap: SPACE.xs },
    fillIn: { flexGrow: 1, paddingHorizontal: SPACE.sm },
});
