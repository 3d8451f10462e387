import { useServices } from '@Contexts/RuntimeContext';

/** True on a PC with a mouse or a touchpad. */
export function useHasFinePointer(): boolean {
  return useServices().deskInput?.hasFinePointer() ?? false;
}
