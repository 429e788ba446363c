import Toast from 'react-native-toast-message';

/** A brief message. Anything that the user must act on belongs in a `Notice`. */
export function showToast(text: string, tone: 'good' | 'warning' | 'danger' = 'good'): void {
  Toast.show({ type: tone, text1: text, visibilityTime: 5000 });
}
