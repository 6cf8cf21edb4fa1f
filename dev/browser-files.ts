import type { MimeType, PickedFile } from '@/lib/services';
import type { FakeServices } from '@/test/fakes/create-fake-services';

function downloadFile(fileName: string, type: MimeType | 'text/html', text: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type }));
  link.download = fileName;
  link.click();
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { uri: URL.createObjectURL(file), sizeBytes: file.size } : null);
    };
    input.click();
  });
}

/** Sharing and saving become downloads, and the picker becomes a file input. */
export function connectBrowserFiles({ files }: FakeServices): void {
  files.pickFile = pickFile;
  files.readText = async (uri) => (await fetch(uri)).text();
  files.shareFile = async (uri, mimeType) => {
    const fileName = uri.slice(uri.lastIndexOf('/') + 1);
    const text = files.temporaryFiles.get(uri) ?? '';
    // The fake renderer stores the report's HTML, which the browser can open and print.
    if (mimeType === 'application/pdf') {
      downloadFile(`${fileName}.html`, 'text/html', text);
    } else {
      downloadFile(fileName, mimeType, text);
    }
  };
  files.saveToDirectory = async (fileName, mimeType, text) => {
    downloadFile(fileName, mimeType, text);
    return true;
  };
}
