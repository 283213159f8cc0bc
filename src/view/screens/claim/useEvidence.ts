import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../../../services/ServicesContext';
import { uploadPhoto } from '../../../shared/api/uploadPhoto';
import { useAppDispatch } from '../../../shared/redux/hooks';

export interface Evidence {
  fileNames: string[];
  addPhotos(fileNames: string[]): void;
  removePhoto(fileName: string): void;
  /** Resolves with the photos' URLs. A retry sends only those that failed. */
  uploadPhotos(): Promise<string[]>;
}

/** The photos of a report or a response. Their files last as long as the form. */
export function useEvidence(): Evidence {
  const dispatch = useAppDispatch();
  const { photoStorage } = useServices();
  const [fileNames, setFileNames] = useState<string[]>([]);
  const uploadedUrlsRef = useRef(new Map<string, string>());

  const deleteFiles = useEffectEvent(() =>
    fileNames.forEach(fileName => void photoStorage.deletePhoto(fileName)),
  );

  useEffect(() => () => deleteFiles(), []);

  async function getPhotoUrl(fileName: string): Promise<string> {
    const url =
      uploadedUrlsRef.current.get(fileName) ??
      (await dispatch(uploadPhoto({ fileName, purpose: 'claim' })));
    uploadedUrlsRef.current.set(fileName, url);

    return url;
  }

  return {
    fileNames,
    addPhotos: addedNames => setFileNames(names => [...names, ...addedNames]),
    removePhoto(fileName) {
      setFileNames(names => names.filter(name => name !== fileName));
      void photoStorage.deletePhoto(fileName);
    },
    uploadPhotos: () => Promise.all(fileNames.map(getPhotoUrl)),
  };
}
