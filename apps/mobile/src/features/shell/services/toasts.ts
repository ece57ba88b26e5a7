import { AccessibilityInfo } from 'react-native';
import { type MessageOptions, showMessage } from 'react-native-flash-message';

import { BackendError } from '@/domain/ports/backend';
import type { Strings } from '@/strings';

function show(toast: MessageOptions): void {
  showMessage(toast);
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function showNotice(message: string): void {
  show({ message, type: 'info', duration: 3000 });
}

export function showProblem(message: string): void {
  show({ message, type: 'danger', duration: 6000 });
}

/** For returns only. */
export function showGold(message: string, onPress?: () => void): void {
  show({ message, type: 'warning', duration: 4000, onPress });
}

export function describeFailure(error: unknown, { common }: Strings): string {
  if (!(error instanceof BackendError)) return common.saveFailed;
  if (error.status === 0) return common.unreachable;
  return error.status === 429 ? common.tooManyRequests : common.serverRefused;
}
