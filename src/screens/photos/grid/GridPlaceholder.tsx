import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import type { ButtonAction } from '../../../components/buttons/Button';
import { Skeleton } from '../../../components/states/Skeleton';
import { SkeletonGroup } from '../../../components/states/SkeletonGroup';
import { StateMessage } from '../../../components/states/StateMessage';
import { colors, photoSizes, radii } from '../../../theme';
import { CloudDeletionBanner } from '../components/CloudDeletionBanner';
import { VaultIntroduction } from '../components/VaultIntroduction';

interface GridPlaceholderProps {
  isLoading: boolean;
  isError: boolean;
  captureAction: ButtonAction;
  onRetry: () => void;
}

export function GridPlaceholder({
  isLoading,
  isError,
  captureAction,
  onRetry,
}: GridPlaceholderProps): ReactElement {
  if (isLoading) {
    return (
      <SkeletonGroup label="Opening photos">
        <Skeleton height={photoSizes.compareCardImageHeight} radius={radii.hero} />
      </SkeletonGroup>
    );
  }
  if (isError) {
    return (
      <StateMessage
        icon={CircleAlert}
        iconColor={colors.textDanger}
        title="Couldn’t list your photos"
        message="Nothing was changed or deleted."
        action={{ label: 'Retry', onPress: onRetry }}
      />
    );
  }
  return (
    <VaultIntroduction>
      <CloudDeletionBanner />
      <StateMessage
        variant="hero"
        icon={Camera}
        title="No photos yet"
        message="Prop up the phone and mark a spot on the floor. It takes front, side and back by itself."
        action={captureAction}
      />
    </VaultIntroduction>
  );
}
