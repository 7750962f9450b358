import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

export function playLightHaptic(): void {
  // Haptics are decorative, and the call rejects on devices without an actuator.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
