import type { Image } from 'react-native-nitro-image';
import type { CameraPhotoOutput } from 'react-native-vision-camera';
import {
  getScaledSize,
  type Bytes,
  type CapturedPhoto,
  type ImageSize,
} from '../../domain/photos/photoFile';
import { isLensMirrored, type Lens } from '../../domain/photos/photoSet';

/** 0 to 100, unlike the camera's quality, which is 0 to 1. */
const JPEG_QUALITY = 85;

/** Re-encodes from pixels, which applies the orientation and drops the camera's EXIF data. */
export async function capturePhoto(output: CameraPhotoOutput, lens: Lens): Promise<CapturedPhoto> {
  const photo = await output.capturePhoto({ flashMode: 'off' }, {});
  // On Android a resize to the same size shares its source's bitmap, so all are disposed last.
  const openImages: Image[] = [];

  async function encodeImage(source: Image, size: ImageSize): Promise<Bytes> {
    const { width, height } = getScaledSize(source, size);
    const resized = await source.resizeAsync(width, height);
    openImages.push(resized);
    const { buffer } = await resized.toEncodedImageDataAsync('jpg', JPEG_QUALITY);
    return new Uint8Array(buffer);
  }

  try {
    const source = await photo.toImageAsync();
    openImages.push(source);
    const images = {
      full: await encodeImage(source, 'full'),
      thumbnail: await encodeImage(source, 'thumbnail'),
    };
    return { ...getScaledSize(source, 'full'), lens, isMirrored: isLensMirrored(lens), images };
  } finally {
    openImages.forEach(image => image.dispose());
    photo.dispose();
  }
}
