import type { Files, MimeType, PickedFile } from '@/lib/services';

export interface ExportedFile {
  fileName: string;
  mimeType: MimeType;
  text: string;
}

const EXPORT_DIRECTORY_URI = 'file:///cache/exports/';
const PICKED_FILE_URI = 'file:///cache/DocumentPicker/picked-file';

export class FakeFiles implements Files {
  /** The text of each file in the cache, by URI. */
  readonly temporaryFiles = new Map<string, string>();
  readonly sharedFiles: ExportedFile[] = [];
  readonly savedFiles: ExportedFile[] = [];
  /** Each method named here rejects. */
  readonly failingOperations = new Set<keyof Files>();
  shouldCancelDirectoryPicker = false;
  saveToDirectory: Files['saveToDirectory'];

  private pickedFile: { text: string; sizeBytes: number } | null = null;
  private isSystemDialogOpen = false;

  /** `canSaveToDirectory` is true for Android and false for iOS. */
  constructor({ canSaveToDirectory = true } = {}) {
    this.saveToDirectory = canSaveToDirectory ? this.saveToPickedDirectory.bind(this) : null;
  }

  /** Sets the result of `pickFile`. With null, the user cancels the picker. */
  setPickedFile(text: string | null, sizeBytes?: number): void {
    this.pickedFile =
      text === null
        ? null
        : { text, sizeBytes: sizeBytes ?? new TextEncoder().encode(text).length };
  }

  async writeTemporaryFile(fileName: string, text: string): Promise<string> {
    this.throwIfFailing('writeTemporaryFile');
    const uri = EXPORT_DIRECTORY_URI + fileName;
    this.temporaryFiles.set(uri, text);
    return uri;
  }

  async shareFile(uri: string, mimeType: MimeType): Promise<void> {
    await this.showSystemDialog('shareFile');
    const fileName = uri.slice(uri.lastIndexOf('/') + 1);
    this.sharedFiles.push({ fileName, mimeType, text: this.getText(uri) });
  }

  async pickFile(): Promise<PickedFile | null> {
    await this.showSystemDialog('pickFile');
    if (!this.pickedFile) {
      return null;
    }
    this.temporaryFiles.set(PICKED_FILE_URI, this.pickedFile.text);
    return { uri: PICKED_FILE_URI, sizeBytes: this.pickedFile.sizeBytes };
  }

  async readText(uri: string): Promise<string> {
    this.throwIfFailing('readText');
    return this.getText(uri);
  }

  async deleteTemporaryFiles(): Promise<void> {
    this.throwIfFailing('deleteTemporaryFiles');
    this.temporaryFiles.clear();
  }

  private async saveToPickedDirectory(
    fileName: string,
    mimeType: MimeType,
    text: string,
  ): Promise<boolean> {
    await this.showSystemDialog('saveToDirectory');
    if (this.shouldCancelDirectoryPicker) {
      return false;
    }
    this.savedFiles.push({ fileName, mimeType, text });
    return true;
  }

  private async showSystemDialog(operation: keyof Files): Promise<void> {
    this.throwIfFailing(operation);
    if (this.isSystemDialogOpen) {
      throw new Error(`${operation} was called while another system dialog was open`);
    }
    this.isSystemDialogOpen = true;
    await Promise.resolve();
    this.isSystemDialogOpen = false;
  }

  private getText(uri: string): string {
    const text = this.temporaryFiles.get(uri);
    if (text === undefined) {
      throw new Error(`No file exists at uri ${uri}`);
    }
    return text;
  }

  private throwIfFailing(operation: keyof Files): void {
    if (this.failingOperations.has(operation)) {
      throw new Error(`${operation} failed because it is in failingOperations`);
    }
  }
}
