// Matches the app's activateAfterLongPress delay and Gesture Handler's touch slop.
const HOLD_DURATION_MS = 300;
const TOUCH_SLOP_PX = 15;

/**
 * On a device, a gesture that activates after a long press takes the touch from the scroll view
 * and from the pressable beneath it. A browser would scroll, and then click.
 */
export function installTouchGuard(): void {
  let pointerDown: PointerEvent | null = null;
  let isDragging = false;

  function isHeld({ timeStamp }: Event): boolean {
    return pointerDown !== null && timeStamp - pointerDown.timeStamp >= HOLD_DURATION_MS;
  }

  function handlePointerDown(event: PointerEvent): void {
    pointerDown = event;
    isDragging = false;
  }

  function handlePointerMove(event: PointerEvent): void {
    if (!pointerDown) return;
    if (Math.hypot(event.x - pointerDown.x, event.y - pointerDown.y) <= TOUCH_SLOP_PX) return;
    if (isHeld(event)) isDragging = true;
    else pointerDown = null;
  }

  function handlePointerEnd(): void {
    pointerDown = null;
  }

  function handleTouchMove(event: TouchEvent): void {
    if (event.cancelable && isHeld(event)) event.preventDefault();
  }

  function handleClick(event: MouseEvent): void {
    // A click from the keyboard has a detail of 0.
    if (isDragging && event.detail > 0) event.stopPropagation();
  }

  const options = { capture: true, passive: false };
  window.addEventListener('pointerdown', handlePointerDown, options);
  window.addEventListener('pointermove', handlePointerMove, options);
  window.addEventListener('pointerup', handlePointerEnd, options);
  window.addEventListener('pointercancel', handlePointerEnd, options);
  window.addEventListener('touchmove', handleTouchMove, options);
  window.addEventListener('click', handleClick, options);
}
