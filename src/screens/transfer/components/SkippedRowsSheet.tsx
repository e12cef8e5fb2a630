import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListGroupCell } from '../../../components/lists/ListGroupCell';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/sheets/Sheet';
import type { SkippedRow } from '../../../domain/import/importedHistory';

interface SkippedRowsSheetProps {
  rows: SkippedRow[];
  isVisible: boolean;
  onClose: () => void;
}

/** The sheet fits up to this many rows. More take its full height and are virtualised. */
const MAX_FITTED_ROW_COUNT = 12;

export function SkippedRowsSheet({ rows, ...sheetProps }: SkippedRowsSheetProps): ReactElement {
  const isFitted = rows.length <= MAX_FITTED_ROW_COUNT;

  function renderRow({ lineNumber, cause }: SkippedRow, index: number): ReactElement {
    return (
      <ListGroupCell key={lineNumber} isFirst={index === 0} isLast={index === rows.length - 1}>
        <ListRow label={`Line ${lineNumber}`} caption={cause} />
      </ListGroupCell>
    );
  }

  return (
    <Sheet
      title="Skipped rows"
      caption="The rest of the file still imports."
      isScrollable={isFitted}
      {...sheetProps}
    >
      {isFitted ? (
        <View>{rows.map(renderRow)}</View>
      ) : (
        <FlashList data={rows} renderItem={({ item, index }) => renderRow(item, index)} />
      )}
    </Sheet>
  );
}
