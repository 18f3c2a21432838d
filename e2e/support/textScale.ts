/**
 * Scales the text on screen as a phone's text size setting does, and returns a function that
 * restores it. A browser has no such setting, so the app's `fontScale` stays 1.
 */
export async function scaleText(page, factor) {
  const styleTag = await page.addStyleTag({
    content: await page.evaluate(buildScaledRules, factor),
  });
  return () => styleTag.evaluate(element => element.remove());
}

/** Marks each text element with its font metrics, and returns one CSS rule for each mark. */
function buildScaledRules(factor) {
  const rules = new Set();
  for (const element of document.querySelectorAll(
    '#root :is([dir="auto"], span, input, textarea)',
  )) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const metrics = `${fontSize}/${lineHeight}`;
    const scaledLineHeight = lineHeight === 'normal' ? 'normal' : `calc(${lineHeight} * ${factor})`;
    element.dataset.fontMetrics = metrics;
    rules.add(`[data-font-metrics="${metrics}"] {
      font-size: calc(${fontSize} * ${factor}) !important;
      line-height: ${scaledLineHeight} !important;
    }`);
  }
  return [...rules].join('\n');
}
