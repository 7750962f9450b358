import { sendMultipart } from '@/lib/curator/uploads/sendMultipart';
import type { Uploader } from '@/lib/curator/uploads/types';

export const browserUploader: Uploader = {
  async upload(request) {
    const { uri, name, type } = request.file;
    const blob = await (await fetch(uri)).blob();
    return sendMultipart(request, new File([blob], name, { type }));
  },
};
