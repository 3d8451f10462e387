import type { Point } from '@Utils/dependencyPath';
import type { View } from 'react-native';

export type MouseCursor = 'move' | 'ew-resize' | 'col-resize' | 'crosshair' | 'cell';

/** Distances are in points. Shift has already turned a vertical step into a horizontal one. */
export interface WheelStep extends Point {
  deltaX: number;
  deltaY: number;
  /** Ctrl is held, or a touchpad is pinched. */
  isZoom: boolean;
}

/** Each point is relative to the subscribed view. */
export interface MouseListener {
  onWheel: (step: WheelStep) => void;
  /** Not called while a button is down. Null keeps the cursor of the control at `point`. */
  onHover: (point: Point) => MouseCursor | null;
  /** Also called when a finger or pen touches the view. */
  onLeave: () => void;
}

/**
 * `isInForm` is true while a text field or a side panel has the focus. A handler that returns true
 * or a text replaces the default action. Nothing is reported from a modal or an IME composition.
 */
export interface KeyboardListener {
  /** `chord` has its modifiers in the order "Ctrl+Alt+Shift+Z". Command counts as Ctrl. */
  onKey: (chord: string, isInForm: boolean) => boolean;
  onPaste?: (text: string, isInForm: boolean) => boolean;
  onCopy?: () => string | null;
}

/** Each subscription returns a function that ends it. */
export interface DeskInput {
  /** False on a PC whose primary pointer is its touch screen. */
  hasFinePointer: () => boolean;
  subscribeToMouse: (view: View, listener: MouseListener) => () => void;
  subscribeToKeyboard: (listener: KeyboardListener) => () => void;
}

export interface InputServices {
  /** The mouse and keyboard of a PC. */
  deskInput?: DeskInput;
}
