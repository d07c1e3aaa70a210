// These functions run inside the page.

/** Scales text as a phone would: by `fontScale`, up to each Text's `maxFontSizeMultiplier`. */
export function applyFontScale(fontScale) {
  for (const element of document.querySelectorAll('[style*="font-size"]')) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    let maxScale;
    for (let depth = 0; depth < 5 && fiber; depth += 1, fiber = fiber.return) {
      maxScale ??= fiber.memoizedProps?.maxFontSizeMultiplier;
    }
    element.getAnimations().forEach((animation) => animation.cancel());
    if (maxScale && fontScale > 1) {
      const scale = Math.min(fontScale, maxScale);
      const { fontSize, lineHeight } = element.style;
      // An animation overrides the style without changing the attribute that React owns.
      element.animate(
        { fontSize: `calc(${scale} * ${fontSize})`, lineHeight: `calc(${scale} * ${lineHeight})` },
        { fill: 'forwards' },
      );
    }
  }
}

/** Lists controls that are unlabelled or too small, and text that is wider than its container. */
export function findLayoutProblems() {
  const problems = [];
  const roles = ['button', 'radio', 'checkbox', 'switch', 'tab'].map((role) => `[role=${role}]`);
  for (const control of document.querySelectorAll([...roles, 'input'].join())) {
    const { width, height } = control.getBoundingClientRect();
    const testId = control.dataset.testid ?? '';
    const label = testId === 'tap-area' ? control.textContent : control.ariaLabel;
    const minWidth = testId.startsWith('day-') ? 32 : 47.5;
    if (control.checkVisibility() && (!label || width < minWidth || height < 47.5)) {
      problems.push(`control "${label}" is ${width} x ${height}`);
    }
  }
  for (const text of document.querySelectorAll('[dir=auto]')) {
    const { left, right } = text.getBoundingClientRect();
    const container = text.parentElement.getBoundingClientRect();
    const isOutside =
      left < Math.max(0, container.left) - 1 || right > Math.min(innerWidth, container.right) + 1;
    if (text.checkVisibility() && isOutside && !text.closest('[data-testid=floating-name]')) {
      problems.push(`text "${text.textContent}" overflows`);
    }
  }
  return problems;
}
