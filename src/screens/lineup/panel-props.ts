import type { LineupGesture } from '../../baseball/scoring/gestures';
import type { PlayerId } from '../../baseball/vocabulary';

export interface PlayerViolation {
  player: PlayerId;
  reason: string;
}

export interface PanelProps {
  /** `violation` is a rule that the panel knows an incoming player to break, or null. */
  onSubmit: (gesture: LineupGesture, violation: PlayerViolation | null) => void;
}
