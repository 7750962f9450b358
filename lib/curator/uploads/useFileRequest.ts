import { useServices } from '@/lib/services/ServicesContext';
import type { LocalFile } from './types';
import { uploadWithTimeout, type UploadOptions } from './uploadWithTimeout';

/**
 * Returns a function that builds the options of an `api.POST` call with a file. The call keeps its types, its bearer
 * token and its 401 handling, while the uploader builds and sends the multipart body.
 */
export function useFileRequest() {
  const { uploader } = useServices();
  return function buildFileRequest(file: LocalFile, options: UploadOptions) {
    return {
      body: { file: file.name },
      // A serialized body would add a Content-Type header, which would replace the uploader's multipart one.
      bodySerializer: () => undefined,
      fetch: (request: Request) => uploadWithTimeout(uploader, request, file, options),
    };
  };
}
