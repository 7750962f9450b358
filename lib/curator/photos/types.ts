/** A photo from the library that the server does not have yet. */
export interface PhotoUpload {
  /** Becomes the photo's id, so a retry after a lost response adds no second copy. */
  id: string;
  campgroundId: string;
  uri: string;
  /** The part that has been sent, from 0 to 1. */
  fraction: number;
  /** Set while the upload waits for a retry. */
  error: Error | null;
}
