/**
 * Names each sheet's dialog after its title. A browser dialog needs a name,
 * unlike a native modal, and the sheet library has no prop for one.
 */
export function labelSheetDialogs(): void {
  const observer = new MutationObserver(() => {
    for (const dialog of document.querySelectorAll(
      '[aria-modal]:not([aria-label])',
    )) {
      dialog.ariaLabel = dialog.querySelector('h1')?.textContent ?? null;
    }
  });
  observer.observe(document.body, { childList: true, subtree: true });
}
