import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { Banner } from '../../components/states/Banner';
import type { DraftPreview } from '../../domain/planner/draftPreview';
import { colors, spacing } from '../../theme';
import { DraftDayCard } from './components/DraftDayCard';
import { DraftHero } from './components/DraftHero';
import type { DraftActions } from './useDraftReview';

interface DraftPageProps {
  preview: DraftPreview;
  actions: DraftActions;
}

export function DraftPage({ preview, actions }: DraftPageProps): ReactElement {
  const { confirmDraft, discardDraft, goBack, isSaving, errorMessage } = actions;
  const footer = (
    <>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <View style={styles.actions}>
        <Button
          variant="secondary"
          color={colors.textData}
          label="Discard"
          isDisabled={isSaving}
          onPress={discardDraft}
          style={styles.discard}
        />
        <Button
          label="Accept"
          icon={Check}
          isBusy={isSaving}
          onPress={confirmDraft}
          style={styles.accept}
        />
      </View>
    </>
  );
  return (
    <PushedScreen title="Your draft" onBack={goBack} footer={footer}>
      <DraftHero preview={preview} />
      {preview.days.map(change => (
        <DraftDayCard key={change.day.id} change={change} isAdjustment={preview.isAdjustment} />
      ))}
      {preview.newMovementNames.length > 0 && (
        <Banner
          tone="info"
          title="New to your library"
          message={preview.newMovementNames.join(' · ')}
        />
      )}
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.cardGap },
  discard: { flex: 2 },
  accept: { flex: 3 },
});
