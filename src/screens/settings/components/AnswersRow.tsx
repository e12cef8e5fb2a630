import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '../../../components/lists/ListRow';
import { useSheet } from '../../../hooks/useSheet';
import { AnswersSheet, type AnswersSheetProps } from './AnswersSheet';

interface AnswersRowProps extends Pick<ListRowProps, 'icon' | 'label' | 'caption' | 'value'> {
  fields: AnswersSheetProps['fields'];
}

export function AnswersRow({ fields, ...rowProps }: AnswersRowProps): ReactElement {
  const sheet = useSheet();
  return (
    <>
      <ListRow onPress={() => sheet.open()} {...rowProps} />
      <AnswersSheet key={sheet.key} title={rowProps.label} fields={fields} {...sheet.props} />
    </>
  );
}
