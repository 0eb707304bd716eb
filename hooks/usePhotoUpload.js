import { useEffect, useRef, useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { uploadPhoto } from '../services/api/photoUploads';
import { createTaskQueue } from '../utils/tasks';
import { useToast } from './useToast';

/**
 * @typedef {object} Upload A picked photo that the server does not have yet.
 * @property {number} id
 * @property {string} uri The picked file, for a preview.
 * @property {number} progress From 0 to 1.
 * @property {Error | null} error Set after a failure, until a retry.
 * @property {AbortController} abortController
 */

function throwUnsupportedImage(cause) {
  const error = new Error('The picked file cannot be decoded', { cause });
  throw Object.assign(error, { code: 'unsupported_image' });
}

/**
 * Picks, resizes and uploads photos, and calls `onUploaded(photoId)` as each one leaves `uploads`.
 * Photos are processed one at a time, which keeps their order and bounds memory use. Unmounting
 * cancels the rest.
 */
export function usePhotoUpload(onUploaded) {
  const { adapters, client } = useRuntime();
  const { photoPicker } = adapters;
  const { showError } = useToast();
  const [uploads, setUploads] = useState(/** @type {Upload[]} */ ([]));
  const [enqueueTask] = useState(createTaskQueue);
  const abortControllersRef = useRef([]);
  const onUploadedRef = useRef(onUploaded);

  useEffect(() => {
    onUploadedRef.current = onUploaded;
  });

  useEffect(() => {
    const abortControllers = abortControllersRef.current;
    return () => abortControllers.forEach((abortController) => abortController.abort());
  }, []);

  function updateUpload({ id }, changes) {
    setUploads((current) =>
      current.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
    );
  }

  function removeUpload({ id, abortController }) {
    abortController.abort();
    setUploads((current) => current.filter((upload) => upload.id !== id));
  }

  async function sendUpload(upload) {
    const { signal } = upload.abortController;
    if (signal.aborted) return;
    const jpegUri = await photoPicker.resizePhoto(upload.uri).catch(throwUnsupportedImage);
    const photo = await uploadPhoto(client, await photoPicker.readBytes(jpegUri), {
      onProgress: (progress) => updateUpload(upload, { progress }),
      signal,
    });
    onUploadedRef.current(photo.id);
    removeUpload(upload);
  }

  function enqueueUpload(upload) {
    enqueueTask(() => sendUpload(upload)).catch((error) => updateUpload(upload, { error }));
  }

  function retryUpload(upload) {
    updateUpload(upload, { progress: 0, error: null });
    enqueueUpload(upload);
  }

  async function pickPhotos(maxCount = 1) {
    const uris = await photoPicker.pickPhotos(maxCount).catch(showError);
    for (const uri of uris ?? []) {
      const abortController = new AbortController();
      const id = abortControllersRef.current.push(abortController);
      const upload = { id, uri, progress: 0, error: null, abortController };
      setUploads((current) => [...current, upload]);
      enqueueUpload(upload);
    }
  }

  return { uploads, pickPhotos, retryUpload, removeUpload };
}
