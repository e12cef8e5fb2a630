import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import type { ResizeMode } from '../../../services/photos/DecodedImage';
import type { ImageResult } from '../../../storage/photos/imageSession';
import { colors, iconSizes, maxFontScales, spacing } from '../../../theme';

interface PhotoImageProps {
  /** Null while loading. */
  result: ImageResult | null;
  label: string;
  resizeMode?: ResizeMode;
  /** Flips a photo that was stored with the opposite mirroring. */
  isMirrored?: boolean;
  /** Positions the image in its parent, for a crop. */
  imageStyle?: StyleProp<ViewStyle>;
}

const FAILURE_TEXTS: Partial<Record<ImageResult['status'], string>> = {
  damaged: 'Damaged photo',
  unavailable: 'Couldn’t open',
};

/** Fills its parent. */
export function PhotoImage({
  result,
  label,
  resizeMode = 'cover',
  isMirrored,
  imageStyle,
}: PhotoImageProps): ReactElement {
  const failureText = result && FAILURE_TEXTS[result.status];
  return (
    <View
      accessible
      role="img"
      aria-label={failureText ? `${label}. ${failureText}` : label}
      style={[StyleSheet.absoluteFill, styles.frame]}
    >
      {result?.status === 'ready' && (
        <View
          style={[
            StyleSheet.absoluteFill,
            isMirrored === !result.isMirrored && styles.flipped,
            imageStyle,
          ]}
        >
          <result.image.View resizeMode={resizeMode} />
        </View>
      )}
      {failureText ? (
        <>
          <ImageOff size={iconSizes.tab} color={colors.textSecondary} />
          <AppText
            variant="footnoteStrong"
            align="center"
            maxFontSizeMultiplier={maxFontScales.fixed}
          >
            {failureText}
          </AppText>
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.iconGap,
    overflow: 'hidden',
  },
  flipped: { transform: [{ scaleX: -1 }] },
});
