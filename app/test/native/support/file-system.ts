// Stands in for expo-file-system, over real files in a temporary folder.
import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { hardware } from './hardware';

class Entry {
  readonly path: string;
  constructor(...parts: (string | Entry)[]) {
    this.path = join(...parts.map((part) => (typeof part === 'string' ? part.replace('file://', '') : part.path)));
  }
  get uri() {
    return `file://${this.path}`;
  }
  get name() {
    return basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(content: string | Uint8Array) {
    fs.writeFileSync(this.path, content);
  }
  async move(to: File) {
    fs.renameSync(this.path, to.path);
  }
  async copy(to: File) {
    fs.copyFileSync(this.path, to.path);
  }
}

export class Directory extends Entry {
  create({ intermediates = false } = {}) {
    fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

export const Paths = {
  get document() {
    return new Directory(hardware.folder, 'documents');
  },
  get cache() {
    return new Directory(hardware.folder, 'cache');
  },
};
