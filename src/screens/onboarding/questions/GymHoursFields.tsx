import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { ListGroup } from '../../../components/lists/ListGroup';
import { TimeRow } from '../../settings/components/TimeRow';
import type { QuestionProps } from './QuestionProps';

export function GymHoursFields({ answers, onChange }: QuestionProps): ReactElement {
  return (
    <ListGroup>
      <TimeRow
        icon={LogIn}
        label="From"
        value={answers.gymStart}
        onChange={gymStart => onChange({ gymStart })}
      />
      <TimeRow
        icon={LogOut}
        label="Until"
        caption={answers.gymEnd <= answers.gymStart ? 'The next day' : undefined}
        value={answers.gymEnd}
        onChange={gymEnd => onChange({ gymEnd })}
      />
    </ListGroup>
  );
}
