/** Reports the connection now and on every change. Returns the function that stops it. */
export function watchConnection(report: (online: boolean) => void): () => void {
  const update = (): void => report(navigator.onLine);
  update();
  window.addEventListener('online', update);
  window.addEventListener('offline', update);
  return () => {
    window.removeEventListener('online', update);
    window.removeEventListener('offline', update);
  };
}
