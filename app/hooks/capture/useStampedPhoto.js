import { CodedError } from '@pathchitra/functions/domain';
import pTimeout from 'p-timeout';
import { useCallback, useEffect, useRef, useState } from 'react';

import { ignoreError } from '../../utils/ignore-error.js';
import { useServices } from '../useServices.js';

const STAMP_TIMEOUT_MS = 30_000;

/**
 * Takes a photo, stamps it and hands it to `saveDraft(uri)`. One step runs at a time, so a double
 * tap does nothing, and a failed step keeps the picture so that it can be repeated.
 *
 * `photo` is null or `{ uri, capturedAtMs, isStamped }`, with `width` and `height` once stamped.
 * While `stampJob` is not null, the caller must render a StampView for it.
 */
export function useStampedPhoto() {
  const { camera, clock, files, haptics, photoProcessor } = useServices();
  const [photo, setPhoto] = useState(null);
  const [stampJob, setStampJob] = useState(null);
  const [step, setStep] = useState({ isBusy: false, error: null });
  // A second tap can arrive before the render that disables its button.
  const isBusyRef = useRef(false);
  const temporaryUrisRef = useRef([]);

  const removeTemporaryFiles = useCallback(() => {
    // They are in the cache directory, so the system reclaims any that cannot be removed here.
    temporaryUrisRef.current.splice(0).forEach((uri) => files.removeUri(uri).catch(ignoreError));
  }, [files]);

  useEffect(() => removeTemporaryFiles, [removeTemporaryFiles]);

  /** Resolves to the operation's result, or to null if it failed or another was running. */
  async function runStep(errorCode, operation) {
    if (isBusyRef.current) return null;
    isBusyRef.current = true;
    setStep({ isBusy: true, error: null });
    try {
      const result = await operation();
      setStep({ isBusy: false, error: null });
      return result;
    } catch (cause) {
      setStep({ isBusy: false, error: new CodedError(errorCode, cause.message) });
      return null;
    } finally {
      isBusyRef.current = false;
    }
  }

  async function createStampedFile(pictureUri) {
    const resizedPhoto = await photoProcessor.resizePicture(pictureUri);
    temporaryUrisRef.current.push(resizedPhoto.uri);
    const view = await new Promise((onReady, onError) =>
      setStampJob({ photo: resizedPhoto, onReady, onError }),
    );
    const stampedFile = await photoProcessor.saveSnapshot(view, resizedPhoto);
    temporaryUrisRef.current.push(stampedFile.uri);
    return stampedFile;
  }

  function stampPicture(picture) {
    return runStep('photo_processing_failed', async () => {
      try {
        const stampedFile = await pTimeout(createStampedFile(picture.uri), {
          milliseconds: STAMP_TIMEOUT_MS,
        });
        setPhoto({ ...picture, ...stampedFile, isStamped: true });
      } finally {
        setStampJob(null);
      }
    });
  }

  async function takePhoto(preview) {
    const picture = await runStep('camera_failed', async () => {
      const capturedAtMs = clock.now();
      haptics.playImpact();
      return { uri: await camera.takePicture(preview), capturedAtMs, isStamped: false };
    });
    if (!picture) return;
    temporaryUrisRef.current.push(picture.uri);
    setPhoto(picture);
    await stampPicture(picture);
  }

  function discardPhoto() {
    if (isBusyRef.current) return;
    removeTemporaryFiles();
    setPhoto(null);
    setStep({ isBusy: false, error: null });
  }

  return {
    ...step,
    photo,
    stampJob,
    takePhoto,
    discardPhoto,
    retryStamp: () => stampPicture(photo),
    savePhoto: (saveDraft) => runStep('photo_processing_failed', () => saveDraft(photo.uri)),
  };
}
