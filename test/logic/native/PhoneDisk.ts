import { createHash } from 'node:crypto';
import * as node from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const plain = (address: string) => address.replace(/^file:\/\//, '');

/** The file library over a temporary folder. Where iOS and Android differ, it takes the harsher. */
export class PhoneDisk {
  readonly root = node.mkdtempSync(path.join(tmpdir(), 'padloft '));
  readonly DocumentDirectoryPath = `${this.root}/documents`;
  readonly CachesDirectoryPath = `${this.root}/caches`;
  room = Infinity;
  largestPiece = 0;

  readonly safeguards = { replaceFile: node.promises.rename };

  exists = async file => node.existsSync(plain(file));
  stat = async file => node.statSync(file);
  mkdir = async folder => node.mkdirSync(folder, { recursive: true });
  unlink = async file => node.rmSync(plain(file), { recursive: true });
  writeFile = async (file, text) => node.writeFileSync(file, text);
  getFSInfo = async () => ({ freeSpace: this.room });

  hash = async (file, algorithm) =>
    createHash(algorithm).update(node.readFileSync(file)).digest('hex');

  copyFile = async (from, to) =>
    node.copyFileSync(plain(from), to, node.constants.COPYFILE_EXCL);

  async moveFile(from, to) {
    await this.copyFile(from, to);
    await this.unlink(from);
  }

  async appendFile(file, text, encoding) {
    const bytes = Buffer.from(text, encoding);
    if (bytes.length > this.room) {
      throw new Error('write failed: ENOSPC (No space left on device)');
    }
    this.room -= bytes.length;
    this.largestPiece = Math.max(this.largestPiece, bytes.length);
    node.appendFileSync(file, bytes);
  }

  async write(file, text, position, encoding) {
    const bytes = node.readFileSync(file);
    bytes.write(text, position, encoding);
    node.writeFileSync(file, bytes);
  }

  async read(file, length, position, encoding) {
    const bytes = node.readFileSync(file);
    if (position >= bytes.length) {
      throw new Error('Read past the end');
    }
    const end = length === 0 ? bytes.length : position + length;
    this.largestPiece = Math.max(this.largestPiece, end - position);
    return bytes.subarray(position, end).toString(encoding);
  }

  async readDir(folder) {
    return node.readdirSync(folder).map(name => {
      const stats = node.statSync(`${folder}/${name}`);
      return { name, size: stats.size, isFile: () => stats.isFile() };
    });
  }

  fileCount() {
    return node
      .readdirSync(this.root, { recursive: true, withFileTypes: true })
      .filter(entry => entry.isFile()).length;
  }

  erase() {
    node.rmSync(this.root, { recursive: true });
  }
}
