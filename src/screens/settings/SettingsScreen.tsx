import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { AppText } from '../../components/text/AppText';
import { useServices } from '../../hooks/useServices';
import { colors, spacing } from '../../theme';
import { HealthSyncRow } from '../health/HealthSyncRow';
import { AiProviderRow } from '../planner/components/AiProviderRow';
import { ProRow } from '../pro/components/ProRow';
import { LogSyncRows } from '../sync/LogSyncRows';
import { CliRow } from '../transfer/CliRow';
import { TransferRows } from '../transfer/TransferRows';
import { BarbellSettingsRow } from '../workout/barbell/BarbellSettingsRow';
import { ExactAlarmRow } from './components/ExactAlarmRow';
import { NutritionGoalsRow } from './components/NutritionGoalsRow';
import { PlanProfileRows } from './components/PlanProfileRows';
import { ProfileRow } from './components/ProfileRow';
import { TrainingRows } from './components/TrainingRows';
import { WorkoutSwitchRows } from './components/WorkoutSwitchRows';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { cloudStore, config, healthSource } = useServices();
  return (
    <PushedScreen title="Settings" onBack={() => navigation.goBack()}>
      <ListGroup variant="hero">
        <ProfileRow />
        <ProRow />
      </ListGroup>
      <ListGroup title="Training">
        <TrainingRows />
      </ListGroup>
      <ListGroup title="About you">
        <PlanProfileRows />
        <NutritionGoalsRow />
      </ListGroup>
      <ListGroup title="During a workout">
        <ExactAlarmRow />
        <WorkoutSwitchRows />
        <BarbellSettingsRow />
      </ListGroup>
      <ListGroup title="Your data">
        {cloudStore.isSupported && <LogSyncRows />}
        {healthSource.isSupported && <HealthSyncRow />}
        <ListRow
          icon={ShieldCheck}
          iconColor={colors.textChart}
          label="Privacy"
          caption="What leaves this phone, and when"
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
      <ListGroup title="Import and export">
        <TransferRows />
      </ListGroup>
      <ListGroup title="AI and tools">
        <AiProviderRow />
        <CliRow />
      </ListGroup>
      <AppText variant="footnote" align="center" style={styles.version}>
        {`Ironsage ${config.version}`}
      </AppText>
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  version: { paddingTop: spacing.md },
});
