import { sendMultipart } from '@/lib/curator/uploads/sendMultipart';
import type { Uploader } from '@/lib/curator/uploads/types';

export const deviceUploader: Uploader = {
  upload(request) {
    // React Native percent-encodes any other character of a file name, and the server stores the name as it arrives.
    const name = request.file.name.replace(/[^\w.()-]+/g, '_');
    return sendMultipart(request, { ...request.file, name });
  },
};
