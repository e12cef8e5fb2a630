import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/cards/Card';
import { ListRow } from '../../components/lists/ListRow';
import { AppText } from '../../components/text/AppText';
import type { LocalDate } from '../../domain/calendar/localDate';
import { formatEventTime } from '../../domain/sync/syncStatus';
import { colors, spacing } from '../../theme';
import type { Disclosure } from './useDisclosures';

interface DisclosureCardProps {
  disclosure: Disclosure;
  today: LocalDate;
}

export function DisclosureCard({ disclosure, today }: DisclosureCardProps): ReactElement {
  const { icon, title, recipient, description, sentAt, host } = disclosure;
  const hostSuffix = host ? ` to ${host}` : '';
  return (
    <Card accessible isPadded={false}>
      <ListRow icon={icon} iconColor={colors.textChart} label={title} caption={recipient} />
      <View style={styles.body}>
        <AppText variant="caption">{description}</AppText>
        {sentAt !== undefined && (
          <AppText
            variant="footnoteStrong"
            color={sentAt === null ? colors.action : colors.textChart}
          >
            {sentAt === null
              ? 'Nothing sent yet'
              : `Last sent ${formatEventTime(sentAt, today)}${hostSuffix}`}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm, padding: spacing.rowPadding, paddingTop: spacing.none },
});
