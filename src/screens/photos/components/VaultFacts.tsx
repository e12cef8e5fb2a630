import ImageOff from 'lucide-react-native/icons/image-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import ServerOff from 'lucide-react-native/icons/server-off';
import type { ReactElement } from 'react';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { colors } from '../../../theme';

const FACTS = [
  {
    icon: KeyRound,
    label: 'Encrypted on this phone',
    caption: 'Before anything is written to storage',
  },
  {
    icon: ImageOff,
    label: 'Kept out of your photo library',
    caption: 'The app never saves there by itself',
  },
  {
    icon: ServerOff,
    label: 'Never sent to our servers',
    caption: 'Optional sync uses your iCloud',
  },
];

export function VaultFacts(): ReactElement {
  return (
    <ListGroup title="How they are kept">
      {FACTS.map(fact => (
        <ListRow key={fact.label} iconColor={colors.textChart} {...fact} />
      ))}
    </ListGroup>
  );
}
