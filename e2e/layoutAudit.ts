import type { Page } from '@playwright/test';

const MIN_TOUCH_SIZE = 48;

/** Returns the visible controls that are smaller than `MIN_TOUCH_SIZE` in either direction. */
export function findSmallTargets(page: Page) {
  const selector =
    'button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch]';
  return page
    .locator(selector)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .map((control) => ({ control, box: control.getBoundingClientRect() }))
          .filter(({ box }) => Math.round(Math.min(box.width, box.height)) < minSize)
          .map(
            ({ control, box }) =>
              `${control.ariaLabel ?? control.textContent}: ${box.width}x${box.height}`,
          ),
      MIN_TOUCH_SIZE,
    );
}

/** Returns the text that an ancestor cuts off sideways. Ellipses and scrolling rows are intended. */
export function findClippedText(page: Page) {
  return page
    .locator('[dir=auto]')
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter((element) => {
          if (getComputedStyle(element).textOverflow === 'ellipsis') return false;
          const range = document.createRange();
          range.selectNodeContents(element);
          const textBox = range.getBoundingClientRect();
          if (textBox.width === 0) return false;
          for (let parent = element.parentElement; parent; parent = parent.parentElement) {
            const { overflowX } = getComputedStyle(parent);
            if (overflowX === 'auto') return false;
            const box = parent.getBoundingClientRect();
            // A trailing space hangs past the end of its line by up to a quarter of the font size.
            const tolerance = parseFloat(getComputedStyle(element).fontSize) / 3;
            if (
              overflowX === 'hidden' &&
              (textBox.left < box.left - 1 || textBox.right > box.right + tolerance)
            )
              return true;
          }
          return false;
        })
        .map((element) => element.textContent.slice(0, 60)),
    );
}
