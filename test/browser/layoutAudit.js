// These functions run in the page.

/** Scales every text as a phone's text size setting would, leaving the layout's own sizes alone. */
export function setTextScale(scale) {
  const elements = [...document.querySelectorAll('[dir="auto"], input, textarea')];
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return [parseFloat(fontSize), parseFloat(lineHeight)];
  });
  elements.forEach((element, index) => {
    element.style.fontSize = `${sizes[index][0] * scale}px`;
    element.style.lineHeight = `${sizes[index][1] * scale}px`;
  });
}

/** Describes each text that leaves the screen or its box, and each control under 44 points. */
export function findLayoutFaults() {
  const root = document.querySelector('[role="dialog"]') ?? document.body;
  const listShown = (selector) =>
    [...root.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );

  function isInScrollView(element) {
    return (
      Boolean(element) &&
      (getComputedStyle(element).overflowY === 'auto' || isInScrollView(element.parentElement))
    );
  }

  function isClipped(element) {
    const { left, right, bottom } = element.getBoundingClientRect();
    const isBelowScreen = bottom > window.innerHeight + 1 && !isInScrollView(element);
    return (
      left < -1 ||
      right > window.innerWidth + 1 ||
      isBelowScreen ||
      element.scrollWidth > element.clientWidth + 1
    );
  }

  function isTooSmall(element) {
    const { width, height } = element.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < 44;
  }

  return [
    ...listShown('div[dir="auto"], h1, h2, h3')
      .filter(isClipped)
      .map((element) => `clipped: ${element.textContent}`),
    ...listShown('button, input, textarea, [role="tab"], [role="switch"], [role="radio"]')
      .filter(isTooSmall)
      .map((element) => `too small: ${element.ariaLabel ?? element.textContent}`),
  ];
}
