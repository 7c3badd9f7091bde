import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    serious.map(
      ({ id, nodes }) =>
        `${id}: ${nodes.map((node) => `${node.html.slice(0, 160)} ${node.failureSummary}`).join('\n')}`,
    ),
  ).toEqual([]);
}

/** No text runs off the side of the screen, out of its control, or under an edge that cannot be scrolled to. */
export async function expectNothingClipped(page) {
  const clipped = await page.evaluate(() => {
    const found = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const element = node.parentElement;
      if (
        !node.textContent.trim() ||
        !element.checkVisibility() ||
        element.closest('[aria-hidden=true], noscript')
      )
        continue;
      const range = document.createRange();
      const words = node.textContent.match(/\S(.*\S)?/s);
      range.setStart(node, words.index);
      range.setEnd(node, words.index + words[0].length);
      const box = element.getBoundingClientRect();
      const ink = range.getBoundingClientRect();
      const control = element.closest('[role=button], [role=radio]')?.getBoundingClientRect() ?? {
        left: 0,
        right: innerWidth,
        top: -Infinity,
        bottom: Infinity,
      };
      let scrolls = false;
      for (let parent = element; parent; parent = parent.parentElement)
        scrolls ||=
          /auto|scroll/.test(getComputedStyle(parent).overflowY) && parent.clientHeight > 48;
      const isEllipsised = getComputedStyle(element).textOverflow === 'ellipsis';
      const right = isEllipsised
        ? box.right
        : Math.min(
            ink.right,
            Math.max(box.right, ink.right - parseFloat(getComputedStyle(element).fontSize)),
          );
      const sideways =
        ink.left < control.left - 1 || right > Math.min(control.right, innerWidth) + 1;
      if (
        sideways ||
        box.bottom > control.bottom + 1 ||
        (!scrolls && (box.top < -1 || box.bottom > innerHeight + 1))
      )
        found.push(node.textContent);
    }
    return found;
  });
  expect(clipped).toEqual([]);
}

/** Every control is 48 points each way, but for the letter keys' width. */
export async function expectLargeTargets(page) {
  const small = await page
    .locator('[role=button], [role=radio], [role=link]')
    .evaluateAll((controls) =>
      controls
        .filter((control) => control.checkVisibility())
        .filter(
          (control) =>
            control.offsetHeight < 48 ||
            (control.offsetWidth < 48 && !control.closest('[data-testid=keys]')),
        )
        .map((control) => control.ariaLabel ?? control.textContent),
    );
  expect(small).toEqual([]);
}

/** A browser has no system text size, so this doubles the text that a phone would scale. */
export const doubleText = (page, within) =>
  page.locator(within).evaluateAll((roots) => {
    const texts = roots
      .flatMap((root) => [...root.querySelectorAll('div[dir], h1, input')])
      .filter(
        (element) =>
          !element.closest('[data-testid=keys]') &&
          /Nunito|Andika/.test(getComputedStyle(element).fontFamily) &&
          !element.dataset.doubled,
      );
    for (const element of texts) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      Object.assign(element.style, {
        fontSize: `${parseFloat(fontSize) * 2}px`,
        lineHeight: `${parseFloat(lineHeight) * 2}px`,
      });
      element.dataset.doubled = 'true';
    }
  });

/** Gives the page a notch and a home bar. */
export async function setSafeAreas(page, insets) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
