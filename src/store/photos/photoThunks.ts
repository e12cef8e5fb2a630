import type { CapturedPhoto, ImageSize, PhotoFile } from '../../domain/photos/photoFile';
import type { PhotoSetReference, Pose } from '../../domain/photos/photoSet';
import type { ImageResult } from '../../storage/photos/imageSession';
import type { AppThunk } from '../types';

// These are plain thunks: createAsyncThunk would put the images into actions.

export function savePhotos(
  photos: Record<Pose, CapturedPhoto>,
  takenAt: number,
): AppThunk<Promise<PhotoSetReference>> {
  return (_dispatch, _getState, { photoVault }) => photoVault.saveSet(photos, takenAt);
}

export function deletePhotos(setId: string): AppThunk {
  return (_dispatch, _getState, { photoVault }) => photoVault.deleteSet(setId, 'local');
}

export function eraseVault(): AppThunk {
  return (_dispatch, _getState, { photoVault }) => photoVault.eraseAll();
}

export function loadStoredImage(
  set: PhotoSetReference,
  file: PhotoFile,
): AppThunk<Promise<ImageResult>> {
  return (_dispatch, _getState, { photoVault }) => photoVault.loadImage(set, file);
}

export function loadCapturedImage(
  photo: CapturedPhoto,
  size: ImageSize,
): AppThunk<Promise<ImageResult>> {
  return (_dispatch, _getState, { photoVault }) => photoVault.decodeCapturedPhoto(photo, size);
}
