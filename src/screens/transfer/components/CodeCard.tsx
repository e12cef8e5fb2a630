import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/cards/Card';
import { showToast } from '../../../components/states/showToast';
import { AppText } from '../../../components/text/AppText';
import { useServices } from '../../../hooks/useServices';
import { colors, spacing } from '../../../theme';
import { codeFontFamily } from '../../../theme/codeFont';

interface CodeCardProps {
  description: string;
  code: string;
  copyLabel: string;
}

export function CodeCard({ description, code, copyLabel }: CodeCardProps): ReactElement {
  const { clipboard } = useServices();

  function copyCode(): void {
    clipboard.copyText(code);
    showToast({ message: 'Copied', tone: 'success' });
  }

  return (
    <Card style={styles.card}>
      <AppText variant="caption">{description}</AppText>
      <Card variant="well">
        <AppText variant="footnote" color={colors.textData} style={styles.code} selectable>
          {code}
        </AppText>
      </Card>
      <Button variant="secondary" isCompact icon={Copy} label={copyLabel} onPress={copyCode} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  code: { fontFamily: codeFontFamily },
});
