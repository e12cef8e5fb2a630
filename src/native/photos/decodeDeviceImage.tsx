import { Platform, StyleSheet } from 'react-native';
import { Images, NativeNitroImage } from 'react-native-nitro-image';
import type { Bytes, PixelSize } from '../../domain/photos/photoFile';
import type { DecodedImage } from '../../services/photos/DecodedImage';

/** Longer than a screen's exit transition, during which its unmounted views are still drawn. */
const VIEW_REMOVAL_MS = 600;

export async function decodeDeviceImage(jpeg: Bytes, size: PixelSize): Promise<DecodedImage> {
  const image = await Images.loadFromEncodedImageDataAsync({
    ...size,
    buffer: jpeg.buffer,
    imageFormat: 'jpg',
  });
  return {
    View: ({ resizeMode }) => (
      <NativeNitroImage image={image} resizeMode={resizeMode} style={StyleSheet.absoluteFill} />
    ),
    dispose() {
      // Android throws on drawing a recycled bitmap. A paused activity can draw, but it removes no
      // view and runs no timer until it resumes.
      if (Platform.OS === 'android') {
        setTimeout(() => image.dispose(), VIEW_REMOVAL_MS);
      } else {
        image.dispose();
      }
    },
  };
}
