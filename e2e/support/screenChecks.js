import AxeBuilder from '@axe-core/playwright';

/** Runs axe's default rules, and returns a line for each violating element. */
export async function listAxeViolations(page) {
  // Legacy mode runs the same rules without a second page, which only frames need.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(({html}) => `${id}: ${html}`),
  );
}

/** Returns the text of each label or control that crosses the window's left or right edge. */
export function listHorizontalOverflows(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"], button, input, textarea')]
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .filter((element) => {
        const {left, right} = element.getBoundingClientRect();
        return Math.round(left) < 0 || Math.round(right) > window.innerWidth;
      })
      .map((element) => element.ariaLabel ?? element.textContent),
  );
}

/** Resolves once the DOM has not changed for `idleMs`, so that animations have ended. */
export function waitForIdleDom(page, idleMs = 80) {
  return page.evaluate(
    (delayMs) =>
      new Promise((resolve) => {
        let timer;
        const observer = new MutationObserver(restartTimer);
        function restartTimer() {
          clearTimeout(timer);
          timer = setTimeout(() => {
            observer.disconnect();
            resolve();
          }, delayMs);
        }
        observer.observe(document.body, {
          attributes: true,
          childList: true,
          subtree: true,
        });
        requestAnimationFrame(restartTimer);
      }),
    idleMs,
  );
}
