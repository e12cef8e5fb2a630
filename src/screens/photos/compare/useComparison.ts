import { useState } from 'react';
import {
  findSide,
  getDefaultComparison,
  replaceSide,
  type Comparison,
  type ComparisonSide,
} from '../../../domain/photos/comparison';
import type { PhotoSetReference, Pose } from '../../../domain/photos/photoSet';
import { useSheet, type SheetController } from '../../../hooks/useSheet';
import { useGetPhotoSetsQuery } from '../../../store/photos/photoApi';

interface ComparisonController {
  /** Newest first. */
  sets: PhotoSetReference[];
  /** Null with fewer than two sets. */
  comparison: Comparison | null;
  selectSet(set: PhotoSetReference, side?: ComparisonSide): void;
  pose: Pose;
  setPose(pose: Pose): void;
  isSideBySide: boolean;
  toggleLayout(): void;
  dateSheet: SheetController<ComparisonSide>;
}

export function useComparison(): ComparisonController {
  const { data: sets = [] } = useGetPhotoSetsQuery();
  const [selection, setSelection] = useState<Comparison | null>(null);
  const [pose, setPose] = useState<Pose>('front');
  const [isSideBySide, setIsSideBySide] = useState(false);
  // Sync can delete a selected set.
  const isSelectionValid = selection && sets.filter(set => findSide(selection, set)).length === 2;
  const comparison = isSelectionValid ? selection : getDefaultComparison(sets);
  return {
    sets,
    comparison,
    selectSet: (set, side) => setSelection(comparison && replaceSide(comparison, set, side)),
    pose,
    setPose,
    isSideBySide,
    toggleLayout: () => setIsSideBySide(!isSideBySide),
    dateSheet: useSheet<ComparisonSide>(),
  };
}
