import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { StateMessage } from '../../../components/states/StateMessage';
import type { ImageResult } from '../../../storage/photos/imageSession';
import { colors } from '../../../theme';
import { PhotoImage } from '../components/PhotoImage';

interface FullPhotoProps {
  /** Null while loading. */
  result: ImageResult | null;
  label: string;
  onRetry: () => void;
}

export function FullPhoto({ result, label, onRetry }: FullPhotoProps): ReactElement {
  if (result?.status === 'damaged') {
    return (
      <StateMessage
        icon={ImageOff}
        iconColor={colors.textDanger}
        title="This photo can’t be opened"
        message="Its file was changed or is missing, or its key stayed on another phone."
      />
    );
  }
  if (result?.status === 'unavailable') {
    return (
      <StateMessage
        icon={ImageOff}
        iconColor={colors.textDanger}
        title="Couldn’t open this photo"
        message="The phone couldn’t read it just now. Nothing was changed or deleted."
        action={{ label: 'Retry', onPress: onRetry }}
      />
    );
  }
  return <PhotoImage result={result} label={label} resizeMode="contain" />;
}
