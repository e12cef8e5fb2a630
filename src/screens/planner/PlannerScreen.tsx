import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DoubleTapGuard } from '../../components/layout/DoubleTapGuard';
import { DraftPage } from './DraftPage';
import { RequestPage } from './RequestPage';
import { useDraftReview } from './useDraftReview';

type PlannerScreenProps = StaticScreenProps<{ mode?: 'adjust' } | undefined>;

export function PlannerScreen({ route }: PlannerScreenProps): ReactElement {
  const { preview, ...actions } = useDraftReview();
  return (
    <>
      {preview ? (
        <DraftPage preview={preview} actions={actions} />
      ) : (
        <RequestPage isAdjustment={route.params?.mode === 'adjust'} />
      )}
      {/* Generate appears where Discard was, and a double tap must not send a request. */}
      <DoubleTapGuard key={preview ? 'draft' : 'request'} />
    </>
  );
}
