import { useState, type ReactElement } from 'react';
import { ListRow, type ListRowProps } from '../../../components/lists/ListRow';
import { AnswersSheet, type AnswersSheetProps } from './AnswersSheet';

interface AnswersRowProps extends Pick<ListRowProps, 'icon' | 'label' | 'caption' | 'value'> {
  fields: AnswersSheetProps['fields'];
}

export function AnswersRow({ fields, ...rowProps }: AnswersRowProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow onPress={() => setIsEditing(true)} {...rowProps} />
      <AnswersSheet
        isVisible={isEditing}
        title={rowProps.label}
        fields={fields}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
