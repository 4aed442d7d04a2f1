// expo-file-system as it behaves on Android. `files` maps an address to { name, bytes }.
export const files = new Map();
export const counts = { folderInfo: 0 };
export const Paths = { document: 'file:///documents' };

const lastPartOf = (uri) => decodeURIComponent(uri).split('/').pop();

export class File {
  constructor(...parts) {
    this.uri = parts.join('/');
    // From the address, which for a cloud provider says nothing.
    this.name = lastPartOf(this.uri);
  }
  get exists() {
    return files.has(this.uri);
  }
  create() {
    files.set(this.uri, { name: this.name, bytes: Buffer.alloc(0) });
  }
  bytes = async () => files.get(this.uri).bytes;
  text = async () => files.get(this.uri).bytes.toString();
  // A provider's file is opened with "w", which does not shorten it.
  write(text) {
    if (!this.exists) this.create();
    const [file, written] = [files.get(this.uri), Buffer.from(text)];
    const tail = this.uri.startsWith('content:') ? [file.bytes.subarray(written.length)] : [];
    file.bytes = Buffer.concat([written, ...tail]);
  }
  delete() {
    if (!files.delete(this.uri)) throw new Error('No such file');
  }
  async move(to, { overwrite } = {}) {
    if (to.exists && !overwrite) throw new Error('It exists');
    files.set(to.uri, files.get(this.uri));
    this.delete();
  }
}

export class Directory {
  constructor(uri) {
    this.uri = uri;
    this.exists = !uri.includes('revoked');
  }
  list = () => [...files.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
  info() {
    counts.folderInfo++;
    return { files: this.list().map(({ uri }) => files.get(uri).name) };
  }
  createFile(name) {
    const uri =
      this.uri + (this.uri.includes('externalstorage') ? encodeURIComponent(`Sync/${name}`) : files.size);
    files.set(uri, { name, bytes: Buffer.alloc(0) });
    return new File(uri);
  }
}
