import type { DeskInput } from '@Services/InputServices';

import { subscribeToKeyboard } from './subscribeToKeyboard';
import { subscribeToMouse } from './subscribeToMouse';

export const deskInput: DeskInput = {
  hasFinePointer: () => !matchMedia('(pointer: coarse)').matches,
  subscribeToKeyboard,
  subscribeToMouse,
};
