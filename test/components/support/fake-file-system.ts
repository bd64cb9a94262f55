/** The part of expo-file-system that the app uses, in memory. */
export const contentByUri = new Map<string, Buffer>();
export const uploadFile = jest.fn();

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };
export const Paths = { document: { uri: 'file:///documents' }, cache: { uri: 'file:///cache/' } };

class Entry {
  uri: string;

  constructor(...parts: (string | { uri: string })[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  private listUris() {
    return [...contentByUri.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.listUris().length > 0;
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of this.listUris()) contentByUri.delete(uri);
  }
}

export class Directory extends Entry {
  create = jest.fn();
}

export class File extends Entry {
  private get content() {
    return contentByUri.get(this.uri)!;
  }

  get size() {
    return this.content.length;
  }

  get extension() {
    return /\.\w+$/.exec(this.uri)?.[0] ?? '';
  }

  create() {
    contentByUri.set(this.uri, Buffer.alloc(0));
  }

  async copy(destination: File) {
    contentByUri.set(destination.uri, this.content);
  }

  async move(destination: File) {
    await this.copy(destination);
    this.delete();
  }

  upload(url: string, options: object) {
    return uploadFile(this.content, url, options);
  }

  open() {
    const handle = {
      offset: 0,
      readBytes: (length: number) =>
        this.content.subarray(handle.offset, (handle.offset += length)),
      writeBytes: (bytes: Buffer) =>
        contentByUri.set(this.uri, Buffer.concat([this.content, bytes])),
      close: jest.fn(),
    };
    return handle;
  }
}
