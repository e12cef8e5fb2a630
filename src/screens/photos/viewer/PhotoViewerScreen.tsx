import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../../components/buttons/IconButton';
import { PushedScreen } from '../../../components/layout/PushedScreen';
import { formatSetDate } from '../../../domain/photos/photoLabels';
import { POSES, type PhotoSetReference, type Pose } from '../../../domain/photos/photoSet';
import { useCurrentDate } from '../../../hooks/useClockValue';
import { useSheet } from '../../../hooks/useSheet';
import { PoseControl } from '../components/PoseControl';
import { VaultGate } from '../lock/VaultGate';
import { DeleteSetSheet } from './DeleteSetSheet';
import { SetPager } from './SetPager';
import { ZoomablePhoto } from './ZoomablePhoto';

type PhotoViewerScreenProps = StaticScreenProps<{ set: PhotoSetReference; pose: Pose }>;

export function PhotoViewerScreen({ route }: PhotoViewerScreenProps): ReactElement {
  const navigation = useNavigation();
  const today = useCurrentDate();
  const [photoSet, setPhotoSet] = useState(route.params.set);
  const [pose, setPose] = useState(route.params.pose);
  const deleteSheet = useSheet();
  return (
    <VaultGate>
      <PushedScreen
        title={formatSetDate(photoSet.date, today)}
        isScrollable={false}
        isFullWidth
        onBack={navigation.goBack}
        action={<IconButton icon={Trash2} label="Delete this set" onPress={deleteSheet.open} />}
        footer={
          <>
            <SetPager set={photoSet} onChange={setPhotoSet} />
            <PoseControl value={pose} onChange={setPose} />
          </>
        }
      >
        <ZoomablePhoto
          set={photoSet}
          pose={pose}
          onSwipe={offset => setPose(POSES[POSES.indexOf(pose) + offset] ?? pose)}
        />
        <DeleteSetSheet
          key={deleteSheet.key}
          {...deleteSheet.props}
          set={photoSet}
          onDeleted={navigation.goBack}
        />
      </PushedScreen>
    </VaultGate>
  );
}
