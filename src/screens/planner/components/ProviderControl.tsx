import type { ReactElement } from 'react';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { SectionHeader } from '../../../components/text/SectionHeader';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { selectIsProRequired } from '../../../store/planner/entitlementSelectors';
import { selectIsPro } from '../../../store/planner/entitlementSlice';
import { aiProviderSelected, selectAiProvider } from '../../../store/planner/plannerSlice';
import type { RootState } from '../../../store/types';

const PROVIDER_OPTIONS = [
  { value: 'hosted', label: 'Hosted' },
  { value: 'own', label: 'My own key' },
] as const;

/** Pro is not mentioned to a lifter without it before the third workout. */
function selectProviderCaption(state: RootState): string {
  if (selectAiProvider(state) === 'own') {
    return 'Free with your own key';
  }
  if (selectIsPro(state)) {
    return 'Hosted comes with your Pro plan';
  }
  return selectIsProRequired(state) ? 'Hosted needs Pro' : 'Free for your first 3 workouts';
}

export function ProviderControl(): ReactElement {
  const dispatch = useAppDispatch();
  const aiProvider = useAppSelector(selectAiProvider);
  const caption = useAppSelector(selectProviderCaption);
  return (
    <>
      <SectionHeader title="Provider" caption={caption} />
      <SegmentedControl
        label="Provider"
        options={PROVIDER_OPTIONS}
        value={aiProvider}
        onChange={value => dispatch(aiProviderSelected(value))}
      />
    </>
  );
}
