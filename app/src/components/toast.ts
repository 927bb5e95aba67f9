import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { describeError } from '../api/errors';

interface ToastOptions {
  tone?: 'success' | 'error' | 'info';
  /** Shown under the message, which then serves as a title. Both are cut short. */
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export const useToast = create<{ shown?: ToastOptions & { message: string } }>(() => ({}));

/** Says something in passing, in place of whatever was being said. */
export function toast(message: string, options: ToastOptions = {}): void {
  useToast.setState({ shown: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(options.detail ? `${message}. ${options.detail}` : message);
}

/** The `onError` of a mutation that has no form to show its failure in. */
export function toastError(error: unknown): void {
  toast(describeError(error), { tone: 'error' });
}

export function hideToast(): void {
  useToast.setState({ shown: undefined });
}
