/** Lets Escape close the top sheet, as Android's back button does. */
export function installSheetKeys(): void {
  document.addEventListener('keydown', (event) => {
    if (event.key !== 'Escape' || event.defaultPrevented) return;
    document
      .querySelector<HTMLElement>('[role="dialog"][aria-modal="true"] [aria-label="Close"]')
      ?.click();
  });
}
