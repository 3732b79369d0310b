import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// The part of expo-file-system that the app uses. An address here is a plain path.

const root = fs.mkdtempSync(path.join(tmpdir(), 'phone-'));

export const eraseDisk = () => fs.rmSync(root, { recursive: true });
export const Paths = { document: path.join(root, 'documents'), cache: path.join(root, 'cache') };
Object.values(Paths).forEach((folder) => fs.mkdirSync(folder));

class Entry {
  constructor(...parts) {
    this.uri = path.join(...parts.map((part) => part.uri ?? part));
    this.name = path.basename(this.uri);
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
  delete = () => fs.rmSync(this.uri, { recursive: true });
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.uri).size;
  }
  get lastModified() {
    return fs.statSync(this.uri).mtimeMs;
  }
  bytes = async () => new Uint8Array(fs.readFileSync(this.uri));
  write = (bytes) => fs.writeFileSync(this.uri, bytes);
  moveSync = (destination) => fs.renameSync(this.uri, destination.uri);
}

export class Directory extends Entry {
  create = ({ intermediates = false } = {}) => fs.mkdirSync(this.uri, { recursive: intermediates });
  list = () => fs.readdirSync(this.uri).map((name) => new File(this, name));
}
