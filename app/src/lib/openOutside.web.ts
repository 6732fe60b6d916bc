/** Must run inside the tap itself, or the browser blocks the new tab. */
export function openOutside(url: string): Promise<boolean> {
  // The `noopener` feature would return null even on success, hiding a blocked pop-up.
  const tab = window.open(url, '_blank');
  if (tab) tab.opener = null;
  return Promise.resolve(tab !== null);
}
