import Archive from 'lucide-react-native/icons/archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { colors } from '../../../theme';

const INSTRUCTIONS = [
  {
    icon: FileSpreadsheet,
    label: 'Strong',
    caption: 'Profile, Settings, then Export Strong Data (Export Data on Android)',
  },
  {
    icon: FileSpreadsheet,
    label: 'Hevy',
    caption: 'Profile, Settings, Export & Import Data, then Export Workouts',
  },
  {
    icon: FileSpreadsheet,
    label: 'FitNotes',
    caption: 'Settings, Spreadsheet Export, then Workout Data',
  },
  { icon: Archive, label: 'Ironsage', caption: 'Settings, then Export a backup' },
];

export function ExportInstructions(): ReactElement {
  return (
    <ListGroup title="Where to get the file">
      {INSTRUCTIONS.map(instruction => (
        <ListRow key={instruction.label} iconColor={colors.textChart} {...instruction} />
      ))}
    </ListGroup>
  );
}
