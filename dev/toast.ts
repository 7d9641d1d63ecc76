import type { Toast } from '../src/device/device';

const SHOWN_FOR_MS = { done: 2000, error: 5000 };
const ROLES = { done: 'status', error: 'alert' };

/** One toast at a time, along the top edge and transparent to taps, so no pad is ever hidden. */
export function createToaster(): (toast: Toast) => void {
  // A screen reader announces only what changes inside a live region that was already there.
  const region = document.createElement('div');
  region.id = 'toasts';
  region.setAttribute('aria-live', 'polite');
  document.body.append(region);

  return ({ kind, title }) => {
    const toast = document.createElement('div');
    toast.className = `toast ${kind}`;
    toast.setAttribute('role', ROLES[kind]);
    toast.textContent = title;
    region.replaceChildren(toast);
    setTimeout(() => toast.remove(), SHOWN_FOR_MS[kind]);
  };
}
