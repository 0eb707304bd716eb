/** A resized photo needs about a minute on a 2G connection. */
const UPLOAD_TIMEOUT_MS = 120_000;

/**
 * @param {ArrayBuffer} jpegBytes
 * @param {{onProgress: (fraction: number) => void, signal: AbortSignal}} options
 * @returns {Promise<import('./schema').components['schemas']['Photo']>}
 */
export async function uploadPhoto(client, jpegBytes, { onProgress, signal }) {
  const { data } = await client.post('/manager/photos', jpegBytes, {
    headers: { 'Content-Type': 'image/jpeg' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ loaded }) => onProgress(loaded / jpegBytes.byteLength),
    signal,
  });
  return data;
}
