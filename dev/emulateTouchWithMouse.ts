import { DRAG_ACTIVATION_DISTANCE, SCROLL_ACTIVATION_DISTANCE } from '../src/config/editor';

/** On a phone, pressing a button leaves the focus in the current text field. */
function keepTextFocus(event: MouseEvent): void {
  const isTextField = event.target instanceof HTMLInputElement && event.target.type !== 'checkbox';
  if (!isTextField) event.preventDefault();
}

/** A sideways mouse drag scrolls the score, as a finger would. */
function startDragScroll(start: PointerEvent): void {
  const scroller = (start.target as Element).closest('[data-testid="score-scroller"]');
  if (start.pointerType !== 'mouse' || !scroller) return;
  const startScrollLeft = scroller.scrollLeft;
  const drag = new AbortController();
  let isScrolling = false;
  const handleMove = ({ clientX, clientY }: PointerEvent) => {
    if (!isScrolling && Math.abs(clientY - start.clientY) > DRAG_ACTIVATION_DISTANCE) {
      return drag.abort();
    }
    isScrolling ||= Math.abs(clientX - start.clientX) > SCROLL_ACTIVATION_DISTANCE;
    if (isScrolling) scroller.scrollLeft = startScrollLeft + start.clientX - clientX;
  };
  addEventListener('pointermove', handleMove, { signal: drag.signal });
  addEventListener('pointerup', () => drag.abort(), { signal: drag.signal });
}

export function emulateTouchWithMouse(): void {
  addEventListener('mousedown', keepTextFocus);
  addEventListener('pointerdown', startDragScroll);
}
