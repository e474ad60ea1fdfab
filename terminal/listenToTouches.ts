import type { Point } from './geometry';

const LONG_PRESS_DELAY_MS = 450;
/** A finger that moves further than this is scrolling or dragging. */
const TOUCH_SLOP_PX = 10;

export interface TouchListener {
  onTap(point: Point): void;
  onLongPress(point: Point): void;
  /** The finger moved after a long press. */
  onDrag(point: Point): void;
  onDragEnd(): void;
}

function getTouchPoint({ changedTouches }: TouchEvent): Point {
  return { x: changedTouches[0]?.clientX ?? 0, y: changedTouches[0]?.clientY ?? 0 };
}

/** Recognises taps and long presses in `element`. Other moves bubble to xterm, which scrolls. */
export function listenToTouches(element: HTMLElement, listener: TouchListener): void {
  let gesture: 'press' | 'scroll' | 'longPress' | 'drag' = 'scroll';
  let startPoint: Point = { x: 0, y: 0 };
  let longPressTimer: number | undefined;

  element.addEventListener('touchstart', (event) => {
    clearTimeout(longPressTimer);
    gesture = event.touches.length === 1 ? 'press' : 'scroll';
    startPoint = getTouchPoint(event);
    longPressTimer = window.setTimeout(() => {
      if (gesture !== 'press') return;
      gesture = 'longPress';
      listener.onLongPress(startPoint);
    }, LONG_PRESS_DELAY_MS);
  });

  element.addEventListener('touchmove', (event) => {
    const point = getTouchPoint(event);
    if (Math.hypot(point.x - startPoint.x, point.y - startPoint.y) > TOUCH_SLOP_PX) {
      if (gesture === 'press') gesture = 'scroll';
      if (gesture === 'longPress') gesture = 'drag';
    }
    if (gesture === 'scroll') return;
    event.preventDefault();
    event.stopPropagation();
    if (gesture === 'drag') listener.onDrag(point);
  });

  const endGesture = (event: TouchEvent): void => {
    // Suppresses the emulated mouse events, which would take the focus from the input field.
    if (event.cancelable) event.preventDefault();
    if (gesture === 'press' && event.type === 'touchend') listener.onTap(startPoint);
    if (gesture === 'drag') listener.onDragEnd();
    gesture = 'scroll';
  };
  element.addEventListener('touchend', endGesture);
  element.addEventListener('touchcancel', endGesture);
}
