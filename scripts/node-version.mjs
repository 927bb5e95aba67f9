// Imported before anything else, since an old Node fails on the rest with errors that do not name the cause.
const [major = 0, minor = 0, patch = 0] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && (minor < 19 || (minor === 19 && patch < 4)))) {
  console.error(`Node ${process.versions.node} is too old: install Node 20.19.4 or newer.`);
  process.exit(1);
}
