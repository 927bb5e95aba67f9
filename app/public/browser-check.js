// An older browser cannot run the app, and is told so. This file uses only syntax that every browser reads.
if (!(Array.prototype.findLast && Object.hasOwn && window.BroadcastChannel)) {
  document.documentElement.className = 'too-old';
}
