/** A file on the device. */
export interface LocalFile {
  uri: string;
  name: string;
  /** The MIME type. */
  type: string;
}

/** A multipart POST with `file` in the field of that name. */
export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  file: LocalFile;
  signal: AbortSignal;
  onUploadProgress: (sentBytes: number, totalBytes: number) => void;
  onDownloadProgress: () => void;
}

export interface Uploader {
  /** Resolves for any HTTP status. Rejects when the request fails or is aborted. */
  upload(request: UploadRequest): Promise<Response>;
}
