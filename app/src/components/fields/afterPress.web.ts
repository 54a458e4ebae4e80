/** Waits for a held mouse button. An error that appeared now would move what is being clicked, and lose the click. */
export function afterPress(action: () => void): void {
  if (document.body.matches(':active')) {
    addEventListener('mouseup', () => setTimeout(action), { once: true, capture: true });
  } else action();
}
