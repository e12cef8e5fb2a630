import { POSES, type Photo, type PhotoSetMetadata, type Pose } from './photoSet';

export const PHOTO_FORMAT_VERSION = 1;

const IMAGE_SIZES = ['full', 'thumbnail'] as const;
export type ImageSize = (typeof IMAGE_SIZES)[number];

const MAX_EDGE_PIXELS: Record<ImageSize, number> = { full: 2048, thumbnail: 512 };

export type Bytes = Uint8Array<ArrayBuffer>;
export type PixelSize = Pick<Photo, 'width' | 'height'>;

/** A photo before encryption: a JPEG per size, held only in memory. */
export interface CapturedPhoto extends Photo {
  images: Record<ImageSize, Bytes>;
}

export interface PhotoFile {
  pose: Pose;
  size: ImageSize;
}

/** The six files of every set. */
export const PHOTO_FILES: readonly PhotoFile[] = POSES.flatMap(pose =>
  IMAGE_SIZES.map(size => ({ pose, size })),
);

export function getPhotoFileName({ pose, size }: PhotoFile): string {
  return `${pose}-${size}.bin`;
}

/** Returns the additional authenticated data that ties a ciphertext to its set, pose and size. */
export function getFileAssociatedData(set: PhotoSetMetadata, { pose, size }: PhotoFile): string {
  return `ironsage-photo/${set.formatVersion}/${set.id}/${pose}/${size}`;
}

/** Scales `source` down to the limit of `size`, keeping its aspect ratio. */
export function getScaledSize(source: PixelSize, size: ImageSize): PixelSize {
  const scale = Math.min(1, MAX_EDGE_PIXELS[size] / Math.max(source.width, source.height));
  return { width: Math.round(source.width * scale), height: Math.round(source.height * scale) };
}
