import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tag } from '../../../components/chips/Tag';
import type { ChangeKind } from '../../../domain/planner/planChanges';
import { colors } from '../../../theme';

interface ChangeTagProps {
  kind: ChangeKind;
}

const TAGS = {
  added: { text: 'Added', icon: Plus, color: colors.action },
  removed: { text: 'Removed', icon: Minus, color: colors.textDanger },
  changed: { text: 'Changed', icon: Pencil, color: colors.textChart },
};

export function ChangeTag({ kind }: ChangeTagProps): ReactElement | null {
  return kind === 'unchanged' ? null : (
    <View>
      <Tag {...TAGS[kind]} />
    </View>
  );
}
