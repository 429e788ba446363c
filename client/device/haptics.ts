import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function vibrateFor(outcome: 'success' | 'refusal'): void {
  const { Success, Error } = NotificationFeedbackType;
  notificationAsync(outcome === 'success' ? Success : Error).catch(console.warn);
}
