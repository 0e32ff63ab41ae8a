/** Guards the browser's Back, reload and close, which the navigator does not announce. Returns what lifts it. */
export function guardWindow(mayLeave: () => Promise<boolean>): () => void {
  const guard = new AbortController();

  async function askFirst(event: NavigateEvent): Promise<void> {
    if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    if (!(await mayLeave())) return;
    guard.abort();
    window.navigation.traverseTo(event.destination.key);
  }

  window.addEventListener('beforeunload', (event) => event.preventDefault(), guard);
  window.navigation?.addEventListener('navigate', askFirst, guard);
  return () => guard.abort();
}
