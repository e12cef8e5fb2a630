import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { CheckDisc } from '../../../components/graphics/CheckDisc';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { waitForSheetDismissal } from '../../../components/sheets/modalQueue';
import { presetIdSchema, PROVIDER_PRESETS } from '../../../domain/planner/ownProvider';
import { useSheet } from '../../../hooks/useSheet';
import { colors } from '../../../theme';
import type { ProviderForm } from '../useProviderForm';
import { PrivacyNote } from './PrivacyNote';

interface ProviderFieldsProps {
  form: ProviderForm;
}

export function ProviderFields({ form }: ProviderFieldsProps): ReactElement {
  const removalSheet = useSheet();
  const fieldProps = {
    control: form.control,
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
  } as const;
  const isCustom = form.presetId === 'custom';
  const destination = isCustom ? 'this address' : PROVIDER_PRESETS[form.presetId].label;

  async function confirmRemoval(): Promise<void> {
    removalSheet.props.onClose();
    await waitForSheetDismissal();
    form.removeKey();
  }

  return (
    <>
      <ListGroup>
        {presetIdSchema.options.map(presetId => (
          <ListRow
            key={presetId}
            role="radio"
            aria-checked={presetId === form.presetId}
            label={PROVIDER_PRESETS[presetId].label}
            caption={PROVIDER_PRESETS[presetId].baseUrl || 'OpenAI-compatible, over HTTPS'}
            trailing={<CheckDisc isChecked={presetId === form.presetId} />}
            hasChevron={false}
            onPress={() => form.selectPreset(presetId)}
          />
        ))}
      </ListGroup>
      {isCustom && (
        <FormTextField
          {...fieldProps}
          name="baseUrl"
          label="Endpoint"
          inputMode="url"
          placeholder="https://example.com/v1"
        />
      )}
      <FormTextField {...fieldProps} name="model" label="Model" />
      <FormTextField
        {...fieldProps}
        secureTextEntry
        name="apiKey"
        label="API key"
        placeholder={form.isSavedEndpoint ? 'Leave empty to keep the saved key' : 'Paste your key'}
        onSubmitEditing={form.submitForm}
      />
      <PrivacyNote
        text={`Your key stays in this phone’s keychain and is sent only to ${destination}. It never syncs or exports.`}
      />
      {form.hasSavedProvider && (
        <Button
          variant="tertiary"
          color={colors.textDanger}
          icon={Trash}
          label="Remove saved key"
          onPress={() => removalSheet.open()}
        />
      )}
      <ConfirmSheet
        {...removalSheet.props}
        isDestructive
        title="Remove your key?"
        message="It is deleted from this phone, and the planner goes back to Hosted."
        confirmLabel="Remove key"
        onConfirm={confirmRemoval}
      />
    </>
  );
}
