// A sheet follows the mouse, so a drag ends on the row where it began, and the
// browser calls that a click. A phone does not.
const SLOP = 10;

export function ignoreClicksAfterDrags(): void {
  let start = { clientX: 0, clientY: 0 };
  window.addEventListener('pointerdown', event => (start = event), true);
  window.addEventListener(
    'click',
    event => {
      const isFromPointer = event.detail > 0;
      const moved = Math.hypot(
        event.clientX - start.clientX,
        event.clientY - start.clientY
      );
      if (isFromPointer && moved > SLOP) event.stopPropagation();
    },
    true
  );
}
