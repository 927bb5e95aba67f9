/** Two tabs would overwrite each other's stores, so the newest takes over and the other reloads when it is next used. */
export function claimStorage(onLost: () => void): void {
  const tabs = new BroadcastChannel('mens-social');
  tabs.postMessage('claimed');
  tabs.onmessage = () => {
    tabs.close();
    onLost();
    for (const event of ['focus', 'pointerdown']) window.addEventListener(event, () => window.location.reload());
  };
}
