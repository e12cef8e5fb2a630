import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { getProviderName } from '../../../domain/planner/ownProvider';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectAiProvider, selectOwnProvider } from '../../../store/planner/plannerSlice';
import { colors } from '../../../theme';
import { ProviderControl } from './ProviderControl';

interface ProviderChoiceProps {
  onOpenSettings: () => void;
}

export function ProviderChoice({ onOpenSettings }: ProviderChoiceProps): ReactElement {
  const aiProvider = useAppSelector(selectAiProvider);
  const ownProvider = useAppSelector(selectOwnProvider);
  return (
    <>
      <ProviderControl />
      {aiProvider === 'own' && (
        <ListGroup>
          <ListRow
            icon={KeyRound}
            iconColor={colors.textChart}
            label={ownProvider ? getProviderName(ownProvider) : 'Add your key'}
            caption={ownProvider?.model ?? 'OpenAI, Anthropic, OpenRouter or your own endpoint'}
            onPress={onOpenSettings}
          />
        </ListGroup>
      )}
    </>
  );
}
