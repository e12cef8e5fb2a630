import type { ReactElement } from 'react';
import { FieldError } from '../../../components/forms/FieldError';
import { ListGroup } from '../../../components/lists/ListGroup';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { formatTarget } from '../../../domain/progression/presentation/formatTarget';
import type { NextTarget } from '../../../domain/session/sessionOutcome';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { saveJustToday } from '../../../store/workout/saveJustToday';

interface JustTodaySheetProps {
  sessionId: string;
  targets: NextTarget[];
  isVisible: boolean;
  onClose: () => void;
}

export function JustTodaySheet({
  sessionId,
  targets,
  ...sheetProps
}: JustTodaySheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { runSave, errorMessage } = useSaveAction('inline');
  return (
    <Sheet
      title="Just today"
      caption="The sets stay in your history, and the target stays where it was."
      footer={errorMessage && <FieldError message={errorMessage} />}
      {...sheetProps}
    >
      <ListGroup variant="raised">
        {targets.map(({ performed, plan }) => (
          <SwitchRow
            key={performed.id}
            label={performed.name}
            caption={`Next time ${formatTarget(plan)}`}
            value={performed.isJustToday}
            onChange={value =>
              runSave(() => dispatch(saveJustToday(sessionId, performed.id, value)))
            }
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
