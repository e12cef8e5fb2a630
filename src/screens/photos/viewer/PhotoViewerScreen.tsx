import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { IconButton } from '../../../components/buttons/IconButton';
import { PushedScreen } from '../../../components/layout/PushedScreen';
import { PoseControl } from '../components/PoseControl';
import { VaultGate } from '../lock/VaultGate';
import { DeleteSetSheet } from './DeleteSetSheet';
import { SetPager } from './SetPager';
import { usePhotoViewer, type ViewedPhoto } from './usePhotoViewer';
import { ZoomablePhoto } from './ZoomablePhoto';

export function PhotoViewerScreen({ route }: StaticScreenProps<ViewedPhoto>): ReactElement {
  const navigation = useNavigation();
  const { set, pose, title, isDeleted, selectSet, selectPose, stepPose, deleteSheet } =
    usePhotoViewer(route.params);
  return (
    <VaultGate>
      <PushedScreen
        title={title}
        isScrollable={false}
        isFullWidth
        onBack={navigation.goBack}
        action={
          <IconButton icon={Trash2} label="Delete this set" onPress={() => deleteSheet.open()} />
        }
        footer={
          <>
            <SetPager set={set} onChange={selectSet} />
            <PoseControl value={pose} onChange={selectPose} />
          </>
        }
      >
        {!isDeleted && (
          <ZoomablePhoto key={`${set.id}/${pose}`} set={set} pose={pose} onSwipe={stepPose} />
        )}
        <DeleteSetSheet key={deleteSheet.key} {...deleteSheet.props} set={set} />
      </PushedScreen>
    </VaultGate>
  );
}
