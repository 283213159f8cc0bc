import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../services/ServicesContext';
import type { RootState } from '../shared/redux/store';

/** Deletes an entry's photo once it leaves the outbox: sent, deleted or signed out. */
export function useOutboxPhotoCleanup(): void {
  const store = useStore<RootState>();
  const { photoStorage } = useServices();

  useEffect(() => {
    const getFileNames = (): string[] =>
      store
        .getState()
        .outbox.entries.flatMap(entry => entry.photoFileName ?? []);
    let previousFileNames = getFileNames();

    // An effect on the entries would miss the sign-out, which unmounts this hook.
    return store.subscribe(() => {
      const fileNames = getFileNames();
      previousFileNames
        .filter(fileName => !fileNames.includes(fileName))
        .forEach(fileName =>
          photoStorage.deletePhoto(fileName).catch(console.error),
        );
      previousFileNames = fileNames;
    });
  }, [store, photoStorage]);
}
