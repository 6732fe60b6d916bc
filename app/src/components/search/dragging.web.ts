/** How far a hand may slip during a click, in pixels. */
const SLIP = 4;

let pressed: PointerEvent | undefined;
let dragged = false;

function noteClick({ clientX, clientY, detail }: MouseEvent): void {
  // A click that a key or a screen reader made has no detail, and no place.
  dragged =
    detail > 0 &&
    pressed?.pointerType === 'mouse' &&
    Math.hypot(clientX - pressed.clientX, clientY - pressed.clientY) > SLIP;
}

document.addEventListener('pointerdown', (event) => (pressed = event), true);
document.addEventListener('click', noteClick, true);

/** Whether the click being handled ends a drag, as when a mouse selects text. */
export const wasDragged = (): boolean => dragged;
