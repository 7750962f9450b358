import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { createValidationError, HttpError } from './errors.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export interface UploadLimit {
  maxMegabytes: number;
}

export interface UploadedFile {
  name: string;
  content: Buffer;
}

/** Reads the multipart field `file` into memory, and the text fields into `request.body`. */
export async function readUpload(request: Request, response: Response, limit: UploadLimit): Promise<UploadedFile> {
  const limits = { fileSize: limit.maxMegabytes * BYTES_PER_MEGABYTE, files: 1, fields: 10 };
  try {
    await promisify(multer({ limits, defParamCharset: 'utf8' }).single('file'))(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      const message = `The file is larger than ${limit.maxMegabytes} MB.`;
      throw new HttpError(413, 'file_too_large', message, { file: message });
    }
    throw createValidationError({ file: 'The upload could not be read. Send one file in the multipart field "file".' });
  }
  if (!request.file) throw createValidationError({ file: 'Choose a file.' });
  return { name: request.file.originalname, content: request.file.buffer };
}
