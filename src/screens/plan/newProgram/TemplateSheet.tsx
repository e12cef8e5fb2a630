import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { FieldError } from '../../../components/forms/FieldError';
import { ProgramOutlinePreview } from '../../../components/program/ProgramOutlinePreview';
import { Sheet } from '../../../components/sheets/Sheet';
import type { ProgramOutline } from '../../../domain/program/programOutline';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { selectMovementLibrary } from '../../../store/log/logSelectors';
import { formatCount } from '../../../utils/formatNumber';

interface TemplateSheetProps {
  isVisible: boolean;
  outline: ProgramOutline;
  hasActiveProgram: boolean;
  onSave: (outline: ProgramOutline, active: boolean) => Promise<void>;
  onClose: () => void;
}

export function TemplateSheet({
  outline,
  hasActiveProgram,
  onSave,
  ...sheetProps
}: TemplateSheetProps): ReactElement {
  const library = useAppSelector(selectMovementLibrary);
  const { runSave, isSaving, errorMessage } = useSaveAction('inline');
  const saveTemplate = (active: boolean): Promise<boolean> =>
    runSave(() => onSave(outline, active).then(sheetProps.onClose));
  const frequency = `${formatCount(outline.days.length, 'day')} a week`;

  const footer = (
    <>
      <FieldError message={errorMessage} />
      <Button label="Start this program" isBusy={isSaving} onPress={() => saveTemplate(true)} />
      {hasActiveProgram && (
        <Button
          isCompact
          variant="tertiary"
          label="Save for later"
          onPress={() => saveTemplate(false)}
        />
      )}
    </>
  );
  return (
    <Sheet
      title={outline.name}
      caption={hasActiveProgram ? `${frequency} · Your current program is kept` : frequency}
      footer={footer}
      {...sheetProps}
    >
      <ProgramOutlinePreview outline={outline} library={library} />
    </Sheet>
  );
}
