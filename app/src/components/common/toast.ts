import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { describeError } from '@/api/errors';

interface ToastOptions {
  tone?: 'success' | 'error' | 'info';
  /** Shown under the message, which then serves as a title. Both are cut short. */
  detail?: string;
  action?: { label: string; onPress: () => void };
}

const BRIEF_MS = 3000;
const LONG_MS = 6000;

let ending: ReturnType<typeof setTimeout> | undefined;

export const useToast = create<{ shown?: ToastOptions & { message: string } }>(() => ({}));

/** Says something in passing, in place of whatever was being said. */
export function toast(message: string, options: ToastOptions = {}): void {
  useToast.setState({ shown: { message, ...options } });
  clearTimeout(ending);
  ending = setTimeout(hideToast, options.action || (options.tone ?? 'success') !== 'success' ? LONG_MS : BRIEF_MS);
  AccessibilityInfo.announceForAccessibility(options.detail ? `${message}. ${options.detail}` : message);
}

/** The `onError` of a mutation that has no form to show its failure in. */
export function toastError(error: unknown): void {
  toast(describeError(error), { tone: 'error' });
}

export function hideToast(): void {
  useToast.setState({ shown: undefined });
}
