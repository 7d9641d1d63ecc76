import * as burnt from 'burnt';
import { AccessibilityInfo, Dimensions, Platform, ToastAndroid } from 'react-native';
import type { Toast } from '../device/device';

const SECONDS = { done: 1, error: 4 };
const MS_PER_SECOND = 1000;
const IOS_TOAST_MAX_LENGTH = 28;
/** In a narrower window, a toast at the top would block a second tap on Undo. */
const TOP_TOAST_MIN_WIDTH = 600;

function showAndroidToast({ kind, title }: Toast) {
  // burnt hands Android its duration times 1000, where Android takes only SHORT or LONG.
  const length = kind === 'error' ? ToastAndroid.LONG : ToastAndroid.SHORT;
  burnt.toast({ title, duration: length / MS_PER_SECOND });
}

function showIosToast({ kind, title }: Toast) {
  const duration = SECONDS[kind];
  // An alert wraps its text but covers the pads, so it is only for errors that a toast would truncate.
  if (kind === 'error' && title.length > IOS_TOAST_MAX_LENGTH) {
    burnt.alert({ title, duration, preset: 'error', shouldDismissByTap: true });
  } else {
    const from = Dimensions.get('window').width < TOP_TOAST_MIN_WIDTH ? 'bottom' : 'top';
    burnt.toast({
      title,
      duration,
      from,
      preset: 'none',
      haptic: kind === 'error' ? 'error' : 'none',
    });
  }
  // VoiceOver reads neither by itself.
  AccessibilityInfo.announceForAccessibility(title);
}

export const toast = Platform.OS === 'android' ? showAndroidToast : showIosToast;
