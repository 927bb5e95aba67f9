import { useState } from 'react';
import { ExplainedError } from '@/api/errors';
import type { OriginalPhoto } from '@/platform/photo';
import { allowCamera, chooseFromLibrary, readyPhoto, UNREADABLE_PHOTO } from '@/platform/photo-picker';
import { useMe } from '@/store/accounts/account';
import type { KeptPhoto } from '@/store/checkins/shapes';
import { adoptPhoto, sweepPhotos } from '@/store/checkins/kept-photos';

export interface PhotoChoice {
  /** A chosen photo is being encoded and stored. */
  busy: boolean;
  cameraOpen: boolean;
  hint?: { title: string; message: string };
  error?: string;
  openCamera(): void;
  closeCamera(): void;
  acceptShot(uri: string): void;
  openLibrary(): void;
  remove(): void;
}

const HINTS = {
  noCamera: { title: 'The camera is off for this app', message: 'Choose a photo from your library instead.' },
  neither: { title: 'Photo is optional', message: 'Your check-in counts just the same without one.' },
};

/** The ways to a photo, and what to say when the phone closes one of them. */
export function usePhotoChoice(onChange: (photo: KeptPhoto | null) => Promise<void>): PhotoChoice {
  const me = useMe();
  const [busy, setBusy] = useState(false);
  const [cameraOpen, setCameraOpen] = useState(false);
  const [hint, setHint] = useState<keyof typeof HINTS>();
  const [error, setError] = useState<string>();

  function run(step: () => Promise<void>): void {
    setError(undefined);
    step().catch((failure: unknown) =>
      setError(failure instanceof ExplainedError ? failure.message : UNREADABLE_PHOTO),
    );
  }

  async function accept(original: OriginalPhoto): Promise<void> {
    setHint(undefined);
    setCameraOpen(false);
    setBusy(true);
    try {
      await adoptPhoto(me.id, await readyPhoto(original), onChange);
    } finally {
      setBusy(false);
    }
  }

  async function openCamera(): Promise<void> {
    if (await allowCamera()) setCameraOpen(true);
    else setHint(hint ?? 'noCamera');
  }

  async function openLibrary(): Promise<void> {
    const chosen = await chooseFromLibrary();
    if (chosen) return accept(chosen);
    // With the camera off, closing the library counts as its refusal too: the picker asks for no permission.
    if (hint) setHint('neither');
  }

  return {
    busy,
    cameraOpen,
    hint: hint && HINTS[hint],
    error,
    openCamera: () => run(openCamera),
    closeCamera: () => setCameraOpen(false),
    acceptShot: (uri) => run(() => accept({ uri })),
    openLibrary: () => run(openLibrary),
    remove: () => run(() => onChange(null).then(sweepPhotos)),
  };
}
