import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { StateMessage } from '../../../components/states/StateMessage';
import { describePhoto } from '../../../domain/photos/photoLabels';
import { colors } from '../../../theme';
import { PhotoImage } from '../components/PhotoImage';
import { useStoredImage } from '../components/useStoredImage';
import type { ViewedPhoto } from './usePhotoViewer';

export function FullPhoto({ set, pose }: ViewedPhoto): ReactElement {
  const { result, reloadImage } = useStoredImage(set, pose, 'full');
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
        action={{ label: 'Retry', onPress: reloadImage }}
      />
    );
  }
  return <PhotoImage result={result} label={describePhoto(set, pose)} resizeMode="contain" />;
}
