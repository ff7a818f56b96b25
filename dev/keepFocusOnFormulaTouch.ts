/**
 * A browser follows a touch with mouse events, which blur the focused field. A phone does not, so
 * the preview cancels them for touches on the formula.
 */
export function keepFocusOnFormulaTouch(): void {
  document.addEventListener(
    'touchend',
    (event) => {
      const { target } = event;
      if (target instanceof Element && target.closest('[data-testid="formula-touch-area"]')) {
        event.preventDefault();
      }
    },
    { capture: true },
  );
}
