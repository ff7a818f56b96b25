const BUTTON_SELECTOR = '[role="button"], [role="switch"], [role="tab"]';
const FORMULA_SELECTOR = '[data-testid="formula-touch-area"]';

function handleTouchEnd(event: TouchEvent): void {
  const { target, changedTouches } = event;
  // The end of a touch that scrolled is not cancelable.
  if (!(target instanceof Element) || !event.cancelable) return;
  const button = target.closest<HTMLElement>(BUTTON_SELECTOR);
  if (!button && !target.closest(FORMULA_SELECTOR)) return;
  event.preventDefault();

  const [touch] = changedTouches;
  const releasedElement = touch && document.elementFromPoint(touch.clientX, touch.clientY);
  // react-native-web must see the release before the click.
  if (button?.contains(releasedElement ?? null)) {
    window.addEventListener('touchend', () => button.click(), { once: true });
  }
}

/**
 * A browser follows a touch with mouse events, which move the focus and press the button. A phone
 * presses the button when the finger lifts, and leaves the focus in its text field.
 */
export function emulateNativeTouch(): void {
  document.addEventListener('touchend', handleTouchEnd, { capture: true, passive: false });
  // Without mouse events, the browser would draw its keyboard focus ring around each sheet.
  const style = document.createElement('style');
  style.textContent = '@media (hover: none) { :focus-visible { outline: none } }';
  document.head.append(style);
}
