// The file system, the share sheet and the document picker, over one Map of files.
export const files = { byUri: new Map() };

export function reset() {
  files.byUri.clear();
  Object.assign(files, { shared: [], toPick: null });
}

const uriOf = (parts) => parts.map((part) => part.uri ?? part).join('/');

class File {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get size() {
    return Buffer.byteLength(files.byUri.get(this.uri));
  }
  create = () => files.byUri.set(this.uri, '');
  write = (text) => files.byUri.set(this.uri, text);
  text = async () => files.byUri.get(this.uri).toString();
  delete = () => files.byUri.delete(this.uri);
}

class Directory {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get exists() {
    return this.list().length > 0;
  }
  list = () =>
    [...files.byUri.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  delete = () => this.list().forEach((file) => file.delete());
}

export const fileSystemModule = { File, Directory, Paths: { cache: new Directory('file:///cache') } };

export const sharingModule = {
  shareAsync: async (uri, { mimeType }) => files.shared.push({ uri, mimeType, text: files.byUri.get(uri) }),
};

export const pickerModule = {
  async getDocumentAsync({ copyToCacheDirectory }) {
    if (files.toPick === null) return { canceled: true, assets: null };
    const uri = `file:///${copyToCacheDirectory ? 'cache/DocumentPicker' : 'tmp/Inbox'}/DOC-0001.bin`;
    files.byUri.set(uri, files.toPick);
    return { canceled: false, assets: [{ uri }] };
  },
};
