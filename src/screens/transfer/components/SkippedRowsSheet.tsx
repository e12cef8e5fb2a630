import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ListGroupCell } from '../../../components/lists/ListGroupCell';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/sheets/Sheet';
import type { SkippedRow } from '../../../domain/import/importedHistory';

interface SkippedRowsSheetProps {
  rows: SkippedRow[];
  isVisible: boolean;
  onClose: () => void;
}

export function SkippedRowsSheet({ rows, ...sheetProps }: SkippedRowsSheetProps): ReactElement {
  return (
    <Sheet
      title="Skipped rows"
      caption="The rest of the file still imports."
      isScrollable={false}
      {...sheetProps}
    >
      <FlashList
        data={rows}
        keyExtractor={row => String(row.lineNumber)}
        renderItem={({ item, index }) => (
          <ListGroupCell isFirst={index === 0} isLast={index === rows.length - 1}>
            <ListRow label={`Line ${item.lineNumber}`} caption={item.cause} />
          </ListGroupCell>
        )}
      />
    </Sheet>
  );
}
