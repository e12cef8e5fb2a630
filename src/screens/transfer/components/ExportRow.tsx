import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow, type ListRowProps } from '../../../components/lists/ListRow';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { useSaveAction } from '../../../hooks/useSaveAction';
import type { AppThunk } from '../../../store/types';
import { colors } from '../../../theme';

interface ExportRowProps extends Pick<ListRowProps, 'icon' | 'label' | 'caption'> {
  shareFile: () => AppThunk;
}

export function ExportRow({ shareFile, ...rowProps }: ExportRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const { runSave, isSaving } = useSaveAction();
  return (
    <ListRow
      {...rowProps}
      iconColor={colors.textChart}
      hasChevron={!isSaving}
      trailing={isSaving && <ActivityIndicator aria-label="Exporting" color={colors.action} />}
      onPress={() => runSave(() => dispatch(shareFile()))}
    />
  );
}
