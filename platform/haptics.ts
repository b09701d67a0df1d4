import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

const { Light, Medium, Heavy } = ImpactFeedbackStyle;

/** A knock that grows with the points given or taken, so that a score can be felt with eyes on the game. */
export function tapFeedback(points: number): void {
    const size = Math.abs(points);
    impactAsync(size <= 1 ? Light : size <= 2 ? Medium : Heavy).catch(() => {});
}
