import { HttpError } from '../http/errors.js';

/** A defect that makes a whole file unusable. `message` is shown to whoever supplied the file. */
export class InputFileError extends HttpError {
  constructor(message: string) {
    super(400, 'invalid_file', message, { file: message });
  }
}
