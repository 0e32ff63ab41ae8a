/** Takes the keyboard and a screen reader to a view, which may still be sliding in. */
export function moveFocus(view: unknown): void {
  if (view instanceof HTMLElement) view.focus({ preventScroll: true });
}
