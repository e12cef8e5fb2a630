import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { waitForSheetDismissal } from '../../../components/sheets/modalQueue';
import { formatSetDate } from '../../../domain/photos/photoLabels';
import { POSES, type PhotoSetReference, type Pose } from '../../../domain/photos/photoSet';
import { useCurrentDate } from '../../../hooks/useClockValue';
import { useSheet, type SheetController } from '../../../hooks/useSheet';
import { useGetPhotoSetsQuery } from '../../../store/photos/photoApi';

export type ViewedPhoto = { set: PhotoSetReference; pose: Pose };

interface PhotoViewer extends ViewedPhoto {
  title: string;
  /** By the lifter or by sync. The screen then closes, after any open sheet. */
  isDeleted: boolean;
  selectSet(set: PhotoSetReference): void;
  selectPose(pose: Pose): void;
  stepPose(offset: number): void;
  deleteSheet: SheetController<void>;
}

export function usePhotoViewer(initialPhoto: ViewedPhoto): PhotoViewer {
  const navigation = useNavigation();
  const today = useCurrentDate();
  const { data: sets } = useGetPhotoSetsQuery();
  const [set, selectSet] = useState(initialPhoto.set);
  const [pose, selectPose] = useState(initialPhoto.pose);
  const isDeleted = sets?.every(({ id }) => id !== set.id) ?? false;

  useFocusEffect(
    useCallback(() => {
      if (isDeleted) {
        void waitForSheetDismissal().then(() => navigation.isFocused() && navigation.goBack());
      }
    }, [isDeleted, navigation]),
  );

  return {
    set,
    pose,
    title: formatSetDate(set.date, today),
    isDeleted,
    selectSet,
    selectPose,
    stepPose: offset => selectPose(POSES[POSES.indexOf(pose) + offset] ?? pose),
    deleteSheet: useSheet(),
  };
}
