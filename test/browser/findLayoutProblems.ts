/** Runs in the page. Returns controls under 48 px, and text that spills out of its box or the screen. */
export function findLayoutProblems() {
  const MIN_TARGET_SIZE = 47.5;
  const CONTROLS =
    'button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=combobox]';
  const listVisible = (selector: string) =>
    [...document.querySelectorAll(selector)].filter(element =>
      element.checkVisibility({ visibilityProperty: true }),
    );

  const smallControls = listVisible(CONTROLS).filter(control => {
    const { width, height } = control.getBoundingClientRect();
    return Math.min(width, height) < MIN_TARGET_SIZE;
  });

  const overflowingTexts = listVisible('div[dir]').filter(text => {
    const bounds = text.getBoundingClientRect();
    const parentBounds = text.parentElement?.getBoundingClientRect() ?? bounds;
    const isClipped =
      text.scrollWidth > text.clientWidth + 1 &&
      getComputedStyle(text).textOverflow !== 'ellipsis';
    return (
      isClipped ||
      bounds.right > Math.min(parentBounds.right, innerWidth) + 1 ||
      bounds.left < Math.max(parentBounds.left, 0) - 1
    );
  });

  return [
    ...smallControls.map(
      control => `Small target: ${control.ariaLabel ?? control.textContent}`,
    ),
    ...overflowingTexts.map(text => `Overflow: ${text.textContent}`),
  ];
}
