import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useTheme } from '../../theme';
import { Button } from '../Kit/Button';

import { dateAt, describeTime, timeOf } from './timeOfDay';

export interface TimeFieldProps {
    label: string;
    /** `HH:mm`. A browser gives an empty one while it is half typed. */
    time: string;
    testID: string;
    onChange(time: string): void;
}

/** The system's time picker: wheels in place on iOS, and a button that opens the clock dialog on Android. */
export function TimeField({ label, time, testID, onChange }: TimeFieldProps): ReactNode {
    const theme = useTheme();
    const picker = {
        mode: 'time' as const,
        value: dateAt(time),
        onValueChange: (_event: unknown, date: Date) => onChange(timeOf(date)),
    };
    return Platform.OS === 'android' ? (
        <Button
            icon="schedule"
            label={describeTime(time)}
            accessibilityHint={label}
            testID={testID}
            onPress={() => DateTimePickerAndroid.open(picker)}
        />
    ) : (
        <DateTimePicker
            {...picker}
            display="spinner"
            themeVariant={theme.dark ? 'dark' : 'light'}
            accessibilityLabel={label}
            testID={testID}
            style={styles.wheels}
        />
    );
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
