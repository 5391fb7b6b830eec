export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** A stored file is addressed by name, because iOS changes the container's path on update. */
export interface FilesAdapter {
  /** Moves the temporary file at `uri` into the documents directory, where it survives a restart. */
  storeFile: (uri: string, name: string) => Promise<void>;
  getStoredFileUri: (name: string) => string;
  listStoredFiles: () => Promise<string[]>;
  /** Does nothing if no file has this `name`. */
  deleteStoredFile: (name: string) => Promise<void>;
  /** Returns the value that `FormData.append` needs to send `file`. */
  createUploadPart: (file: LocalFile) => Promise<Blob>;
}
