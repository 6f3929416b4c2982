import Toast from 'react-native-toast-message';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 7000;

/** The time that a closing sheet takes to unmount. Until then it would own the toast, and block another sheet on iOS. */
export const SHEET_CLOSE_DELAY_MS = 80;

export interface ToastContent {
  kind: 'success' | 'error';
  message: string;
  /** Such as Undo or Retry. */
  action?: { label: string; onPress: () => void };
}

export function showToast(content: ToastContent): void {
  const visibilityTime = content.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
  setTimeout(() => Toast.show({ props: content, visibilityTime }), SHEET_CLOSE_DELAY_MS);
}
