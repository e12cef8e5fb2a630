import type { ComponentType } from 'react';
import type { Bytes, PixelSize } from '../../domain/photos/photoFile';

export type ResizeMode = 'cover' | 'contain';

/** Pixels in memory, outside every image cache. */
export interface DecodedImage {
  /** Fills its parent. */
  View: ComponentType<{ resizeMode: ResizeMode }>;
  dispose(): void;
}

export type DecodeImage = (jpeg: Bytes, size: PixelSize) => Promise<DecodedImage>;
