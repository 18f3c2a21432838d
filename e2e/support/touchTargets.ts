/** Returns the label and size of each control on screen that is under 44 points on a side. */
export function findSmallTouchTargets(page) {
  return page.evaluate(() => {
    const selector =
      '#root :is([role=button], [role=tab], [role=switch], [role=radio], [role=link], input, textarea)';
    return [...document.querySelectorAll(selector)]
      .filter(control => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
      .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < 44)
      .map(
        control =>
          `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}x${control.offsetHeight}`,
      );
  });
}
