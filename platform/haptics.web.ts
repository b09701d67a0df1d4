import type * as Phone from './haptics';

const MS_PER_POINT = 12;

export const tapFeedback: typeof Phone.tapFeedback = (points) => {
    // Safari has no `vibrate`.
    navigator.vibrate?.(MS_PER_POINT * Math.min(3, Math.abs(points) || 1));
};
