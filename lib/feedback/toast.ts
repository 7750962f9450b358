import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastOptions {
  tone?: 'neutral' | 'error';
  action?: { label: string; onPress: () => void };
}

const VISIBLE_MS = 3500;
const VISIBLE_WITH_ACTION_MS = 6000;

export function showToast(message: string, options: ToastOptions = {}): void {
  Toast.show({
    type: 'notice',
    text1: message,
    props: options,
    visibilityTime: options.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}
