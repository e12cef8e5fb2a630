import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { formatDate } from '../../../domain/calendar/formatDate';
import { toLocalDate } from '../../../domain/calendar/localDate';
import { useSheet } from '../../../hooks/useSheet';
import type { ImportReceipt } from '../../../storage/transfer/importRepository';
import { useGetImportsQuery } from '../../../store/transfer/importApi';
import { colors } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import { UndoImportSheet } from './UndoImportSheet';

export function EarlierImports(): ReactElement {
  const { data: receipts = [] } = useGetImportsQuery();
  const undoSheet = useSheet<ImportReceipt>();

  function renderRow(receipt: ImportReceipt): ReactElement {
    const label = `${formatCount(receipt.workoutCount, 'workout')} from ${receipt.source}`;
    return (
      <ListRow
        key={receipt.id}
        icon={History}
        iconColor={colors.textChart}
        label={label}
        caption={formatDate(toLocalDate(receipt.importedAt), 'withYear')}
        control={
          <Button
            variant="tertiary"
            isCompact
            color={colors.action}
            label="Undo"
            aria-label={`Undo import of ${label}`}
            onPress={() => undoSheet.open(receipt)}
          />
        }
      />
    );
  }

  return (
    <>
      {receipts.length > 0 && (
        <ListGroup title="Earlier imports">{receipts.map(renderRow).reverse()}</ListGroup>
      )}
      {undoSheet.value && (
        <UndoImportSheet key={undoSheet.key} receipt={undoSheet.value} {...undoSheet.props} />
      )}
    </>
  );
}
