import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/lists/ListRow';
import { shareBackup, shareSetsCsv } from '../../store/transfer/exportThunks';
import { colors } from '../../theme';
import { ExportRow } from './components/ExportRow';

/** The import, backup and CSV rows of a Settings list group. */
export function TransferRows(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <ListRow
        icon={Download}
        iconColor={colors.textChart}
        label="Import or restore"
        caption="Strong, Hevy, FitNotes or a backup"
        onPress={() => navigation.navigate('Import')}
      />
      <ExportRow
        icon={Archive}
        label="Export a backup"
        caption="Everything except photos and keys"
        shareFile={shareBackup}
      />
      <ExportRow
        icon={FileSpreadsheet}
        label="Export sets as CSV"
        caption="One row a set, for spreadsheets"
        shareFile={shareSetsCsv}
      />
    </>
  );
}
