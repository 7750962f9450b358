import type { LocalFile, UploadRequest } from './types';

/** Uses XMLHttpRequest, because expo/fetch reports no upload progress and cannot read a form part from a URI. */
export function sendMultipart(request: UploadRequest, filePart: LocalFile | Blob): Promise<Response> {
  const form = new FormData();
  Object.entries(request.fields).forEach(([name, value]) => form.append(name, value));
  // React Native's FormData accepts `{ uri, name, type }`, which the DOM's types do not declare.
  form.append('file', filePart as Blob);

  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open('POST', request.url);
    Object.entries(request.headers).forEach(([name, value]) => xhr.setRequestHeader(name, value));
    xhr.upload.onprogress = ({ loaded, total }) => request.onUploadProgress(loaded, total);
    xhr.onprogress = request.onDownloadProgress;
    xhr.onload = () => resolve(new Response(xhr.responseText, { status: xhr.status }));
    xhr.onerror = xhr.ontimeout = xhr.onabort = () => reject(new Error(`POST ${request.url} did not complete`));
    request.signal.addEventListener('abort', () => xhr.abort());
    xhr.send(form);
  });
}
