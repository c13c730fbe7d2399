const MIN_DRAG_DISTANCE = 10;

/** A browser ends a mouse swipe with a click, whereas a phone cancels the press. */
export function suppressClickAfterDrag(): void {
  let pointerDownX = 0;

  function recordPointerDown(event: PointerEvent): void {
    pointerDownX = event.clientX;
  }

  function stopClickAfterDrag(event: PointerEvent): void {
    const isDrag = Math.abs(event.clientX - pointerDownX) > MIN_DRAG_DISTANCE;
    if (event.pointerType === 'mouse' && isDrag) event.stopPropagation();
  }

  addEventListener('pointerdown', recordPointerDown, { capture: true });
  addEventListener('click', stopClickAfterDrag, { capture: true });
}
