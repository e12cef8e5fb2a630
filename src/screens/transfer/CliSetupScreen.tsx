import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Laptop from 'lucide-react-native/icons/laptop';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SectionHeader } from '../../components/text/SectionHeader';
import { shareBackup } from '../../store/transfer/exportThunks';
import { colors } from '../../theme';
import { CLI_COMMAND, MCP_CONFIGURATION } from './cliSetup';
import { CodeCard } from './components/CodeCard';
import { ExportRow } from './components/ExportRow';
import { HeroCard } from './components/HeroCard';

export function CliSetupScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <PushedScreen title="MCP and CLI" onBack={navigation.goBack}>
      <HeroCard
        icon={ShieldCheck}
        overline="Read-only"
        title="Ask your log anything"
        message="A terminal or an AI assistant on your computer can read a backup of your log. Neither can change it."
      />
      <ListGroup title="Set up">
        <ExportRow
          icon={Archive}
          label="Send a backup to your computer"
          caption="Send another to bring it up to date"
          shareFile={shareBackup}
        />
        <ListRow
          icon={Laptop}
          iconColor={colors.textChart}
          label="Install the tool there"
          caption="Run npm ci in Ironsage’s source folder, with Node 20.19 or later"
        />
      </ListGroup>
      <SectionHeader title="AI assistant" />
      <CodeCard
        description="Add this to your assistant’s MCP settings, with your own two paths. The assistant’s provider sees the results it asks for."
        code={MCP_CONFIGURATION}
        copyLabel="Copy configuration"
      />
      <SectionHeader title="Terminal" />
      <CodeCard
        description="In place of summary, try sessions, exercise, records, targets, volume or food."
        code={CLI_COMMAND}
        copyLabel="Copy command"
      />
    </PushedScreen>
  );
}
