const CACHE = 'file:///data/app/cache';

/** The addresses of the files in the app's storage. */
export const files = new Set();

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    if (!this.uri.startsWith('file:///')) throw new Error('URI is not absolute');
  }

  get exists() {
    return this.contents().length > 0;
  }

  delete() {
    if (!this.exists) throw new Error(`uri '${this.uri}' does not exist`);
    for (const uri of this.contents()) files.delete(uri);
  }
}

export class File extends Entry {
  contents() {
    return files.has(this.uri) ? [this.uri] : [];
  }
}

export class Directory extends Entry {
  contents() {
    return [...files].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
}

export const Paths = { cache: new Directory(CACHE) };
