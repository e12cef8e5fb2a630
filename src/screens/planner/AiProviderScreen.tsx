import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { DiscardChangesSheet } from '../../components/sheets/DiscardChangesSheet';
import { Banner } from '../../components/states/Banner';
import { HostedDetails } from './components/HostedDetails';
import { ProviderControl } from './components/ProviderControl';
import { ProviderFields } from './components/ProviderFields';
import { useProviderForm } from './useProviderForm';

export function AiProviderScreen(): ReactElement {
  const navigation = useNavigation();
  const form = useProviderForm();
  const footer = form.isOwnSelected && (
    <>
      {form.errorMessage && (
        <Banner tone="error" title="The keychain wasn’t updated" message={form.errorMessage} />
      )}
      <Button label="Save" isBusy={form.isSaving} onPress={form.submitForm} />
    </>
  );
  return (
    <PushedScreen title="AI provider" onBack={() => navigation.goBack()} footer={footer}>
      <ProviderControl />
      {form.isOwnSelected ? <ProviderFields form={form} /> : <HostedDetails />}
      <DiscardChangesSheet {...form.guard.sheetProps} />
    </PushedScreen>
  );
}
