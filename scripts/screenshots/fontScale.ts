import type { TextProps } from 'react-native';

interface Fiber {
  readonly memoizedProps: TextProps | null;
  readonly return: Fiber | null;
  readonly type: unknown;
}

/**
 * Scales the page's text as a phone's text size setting does, and returns whether anything changed.
 * It runs in the page, so it can use nothing from this module's scope.
 */
export function applyFontScale(fontScale: number): boolean {
  const animationId = 'font-scale';
  const previousAnimations = document.getAnimations().filter(({ id }) => id === animationId);
  previousAnimations.forEach((animation) => animation.cancel());
  if (fontScale === 1) return previousAnimations.length > 0;

  // react-native-web keeps the scaling props out of the DOM, so only React's tree has them.
  function getTextProps(element: Element): TextProps {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    let props: TextProps = {};
    let fiber = (fiberEntry?.[1] as Fiber | undefined)?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      props = { ...fiber.memoizedProps, ...props };
    }
    return props;
  }

  // Nested text comes first, so that it is measured before it inherits a scaled size.
  const elements = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span')].reverse();
  for (const element of elements) {
    const { allowFontScaling, maxFontSizeMultiplier, adjustsFontSizeToFit } = getTextProps(
      element.closest('[dir="auto"]') ?? element,
    );
    if (allowFontScaling === false) continue;
    const style = getComputedStyle(element);
    const fontSize = parseFloat(style.fontSize);
    const lineHeight = parseFloat(style.lineHeight);
    // Unlike an inline style, an animation survives a render and can be cancelled.
    const applyScale = (scale: number): Animation =>
      element.animate(
        {
          fontSize: `${fontSize * scale}px`,
          lineHeight: Number.isNaN(lineHeight) ? 'normal' : `${lineHeight * scale}px`,
        },
        { id: animationId, fill: 'forwards' },
      );
    const scale = Math.min(fontScale, maxFontSizeMultiplier ?? Infinity);
    applyScale(scale);
    if (adjustsFontSizeToFit && element.scrollWidth > element.clientWidth) {
      applyScale((scale * (element.clientWidth - 1)) / element.scrollWidth);
    }
  }
  return true;
}
