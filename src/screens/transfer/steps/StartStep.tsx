import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { PushedScreen } from '../../../components/layout/PushedScreen';
import { EarlierImports } from '../components/EarlierImports';
import { ExportInstructions } from '../components/ExportInstructions';
import { HeroCard } from '../components/HeroCard';
import { StepFooter } from '../components/StepFooter';

interface StartStepProps {
  errorMessage: string | null;
  onChooseFile: () => void;
}

export function StartStep({ errorMessage, onChooseFile }: StartStepProps): ReactElement {
  const navigation = useNavigation();
  return (
    <PushedScreen
      title="Import"
      onBack={navigation.goBack}
      footer={
        <StepFooter
          errorMessage={errorMessage}
          icon={FolderOpen}
          label="Choose a file"
          onPress={onChooseFile}
        />
      }
    >
      <HeroCard
        icon={ShieldCheck}
        overline="Read on this phone"
        title="Bring your history"
        message="Your charts and records start full, and Ironsage can build a plan from what you lift. You check everything before it is saved."
      />
      <EarlierImports />
      <ExportInstructions />
    </PushedScreen>
  );
}
