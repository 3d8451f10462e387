import type { MouseCursor, MouseListener } from '@Services/InputServices';
import type { Point } from '@Utils/dependencyPath';
import type { View } from 'react-native';

const WHEEL_LINE_HEIGHT = 32;

export function subscribeToMouse(view: View, listener: MouseListener): () => void {
  // In react-native-web, the ref of a View is its element.
  const element = view as unknown as HTMLElement;
  const controller = new AbortController();
  const options = { capture: true, passive: false, signal: controller.signal };
  let cursorElement: HTMLElement | null = null;

  function getPoint({ clientX, clientY }: MouseEvent): Point {
    const { left, top } = element.getBoundingClientRect();
    return { x: clientX - left, y: clientY - top };
  }

  /** An inline style on the hovered element overrides the cursor that it has as a button. */
  function showCursor(target: EventTarget | null, cursor: MouseCursor | null): void {
    cursorElement?.style.removeProperty('cursor');
    cursorElement = target instanceof HTMLElement ? target : null;
    cursorElement?.style.setProperty('cursor', cursor);
  }

  function handleWheel(event: WheelEvent): void {
    event.preventDefault();
    // Otherwise each gesture handler inside the view tracks the wheel too.
    event.stopPropagation();
    const unit = [1, WHEEL_LINE_HEIGHT, window.innerHeight][event.deltaMode];
    listener.onWheel({
      ...getPoint(event),
      deltaX: unit * (event.shiftKey ? event.deltaX || event.deltaY : event.deltaX),
      deltaY: unit * (event.shiftKey ? 0 : event.deltaY),
      isZoom: event.ctrlKey || event.metaKey,
    });
  }

  /**
   * To show a focused or found element, the browser scrolls only the layer that clips it. This
   * turns that distance into a scroll of the whole view.
   */
  function redirectScroll({ target }: Event): void {
    if (!(target instanceof HTMLDivElement)) return;
    const { scrollLeft: deltaX, scrollTop: deltaY } = target;
    if (deltaX === 0 && deltaY === 0) return;
    target.scrollTo(0, 0);
    listener.onWheel({ x: 0, y: 0, deltaX, deltaY, isZoom: false });
  }

  function handlePointer(event: PointerEvent): void {
    if (event.pointerType !== 'mouse') listener.onLeave();
    else if (event.buttons === 0) showCursor(event.target, listener.onHover(getPoint(event)));
  }

  element.addEventListener('wheel', handleWheel, options);
  element.addEventListener('scroll', redirectScroll, options);
  element.addEventListener('pointerdown', handlePointer, options);
  element.addEventListener('pointermove', handlePointer, options);
  element.addEventListener('pointerleave', listener.onLeave, { signal: controller.signal });
  return () => controller.abort();
}
