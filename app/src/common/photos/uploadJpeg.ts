import { CommandError, type SerializedError } from '@kezek/domain';

const UPLOAD_TIMEOUT_MS = 60_000;

interface JpegUpload {
  url: string;
  authorization: string;
  bytes: Uint8Array<ArrayBuffer>;
  onProgress: (ratio: number) => void;
}

/** Resolves with the response's text. It uses XMLHttpRequest, because `fetch` reports no upload progress. */
function sendRequest({ url, authorization, bytes, onProgress }: JpegUpload): Promise<string> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    request.timeout = UPLOAD_TIMEOUT_MS;
    request.setRequestHeader('Authorization', authorization);
    request.setRequestHeader('Content-Type', 'image/jpeg');
    request.upload.onprogress = ({ loaded }) => onProgress(loaded / bytes.length);
    request.onload = () => resolve(request.responseText);
    request.onerror = () => reject(new CommandError('no_connection', `PUT ${url} got no response.`));
    request.ontimeout = () => reject(new CommandError('timeout', `PUT ${url} exceeded ${UPLOAD_TIMEOUT_MS} ms.`));
    request.send(bytes);
  });
}

export async function uploadJpeg(upload: JpegUpload): Promise<void> {
  // A Wi-Fi login page answers 200 with HTML, which fails here.
  const { error } = JSON.parse(await sendRequest(upload)) as { error?: SerializedError };
  if (error) throw new CommandError(error.code, error.message, error.params);
}
