import { useShownAdvice, type ShownAdvice } from './advice-context';

/** A bare string for use inside a `Text`, which then does not re-render when the string changes. */
export function AdviceText({ format }: { format: (advice: ShownAdvice) => string }) {
  return format(useShownAdvice());
}
