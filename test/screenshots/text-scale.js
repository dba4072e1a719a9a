/**
 * Runs in the page. A browser has no font scale, so this does what React Native does on a phone:
 * it multiplies each text's size by `scale`, up to the `maxFontSizeMultiplier` of its component.
 */
export function setTextScale(scale) {
  function findMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  function createRule(element, index) {
    const factor = Math.min(scale, findMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.textIndex = index;
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${factor}) !important;
      ${lineHeight === 'normal' ? '' : `line-height: calc(${lineHeight} * ${factor}) !important;`}
    }`;
  }

  document.documentElement.style.fontSize = `${scale * 100}%`;
  window.visualViewport.dispatchEvent(new Event('resize'));
  document.adoptedStyleSheets = [];
  if (scale === 1) return;

  const styleSheet = new CSSStyleSheet();
  const elements = document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea');
  styleSheet.replaceSync([...elements].map(createRule).join('\n'));
  document.adoptedStyleSheets = [styleSheet];
}
