import { createStore, del, get, keys, set } from 'idb-keyval';
import type { PickedFile, Pickers, ShareSheet } from '../../../src/services/system';
import {
  createFakeFileSystem,
  type FakeFileSystem,
  type FileNode,
} from '../../fakes/createFakeFileSystem';
import { resolvePrintablePath } from './createPrintPdfRenderer';

export function createIndexedDbFileSystem(storageName: string): FakeFileSystem {
  const store = createStore(storageName, 'files');
  return createFakeFileSystem({
    get: (path) => get<FileNode>(path, store),
    set: (path, node) => set(path, node, store),
    delete: (path) => del(path, store),
    keys: () => keys<string>(store),
  });
}

/** Sharing a file downloads it. */
export function createDownloadShareSheet(files: FakeFileSystem): ShareSheet {
  return {
    async shareFile(file) {
      const path = resolvePrintablePath(file.path);
      const mimeType = path === file.path ? file.mimeType : 'text/html';
      const bytes = Uint8Array.from(await files.readBytes(path));
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
      return 'shared';
    },
  };
}

export function createFileInputPickers(files: FakeFileSystem): Pickers {
  async function pickFile(accept: string): Promise<PickedFile | undefined> {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    await new Promise((resolve) => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    if (file === undefined) {
      return undefined;
    }
    const path = `${files.temporaryDirectory}/${crypto.randomUUID()}`;
    await files.writeBytes(path, new Uint8Array(await file.arrayBuffer()));
    return { path, name: file.name };
  }
  return { pickImage: () => pickFile('image/*'), pickDocument: () => pickFile('') };
}
