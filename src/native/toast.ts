import * as burnt from 'burnt';
import { AccessibilityInfo, Platform, ToastAndroid } from 'react-native';
import type { Toast } from '../device/device';

const SECONDS = { done: 2, error: 4 };
const MS_PER_SECOND = 1000;

function androidToast({ kind, title }: Toast) {
  // burnt hands Android its duration times 1000, where Android takes only SHORT or LONG.
  const length = kind === 'error' ? ToastAndroid.LONG : ToastAndroid.SHORT;
  burnt.toast({ title, duration: length / MS_PER_SECOND });
}

function iosToast({ kind, title }: Toast) {
  const duration = SECONDS[kind];
  // The toast is one short line. An error must be read whole, so it takes the plate that wraps.
  if (kind === 'error') burnt.alert({ title, duration, preset: 'error', shouldDismissByTap: true });
  else burnt.toast({ title, duration, preset: 'none' });
  // VoiceOver reads neither by itself.
  AccessibilityInfo.announceForAccessibility(title);
}

export const toast = Platform.OS === 'android' ? androidToast : iosToast;
