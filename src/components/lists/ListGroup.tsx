import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { borderWidths, spacing } from '../../theme';
import { Card } from '../cards/Card';
import type { CardVariant } from '../cards/cardAppearances';
import { SectionHeader } from '../text/SectionHeader';
import { SeparatorContext } from './SeparatorContext';

interface ListGroupProps {
  title?: string;
  /** Shown opposite `title`. */
  caption?: string;
  variant?: CardVariant;
  /** `ListRow`s or `ListItem`s, at any depth. */
  children: ReactNode;
}

export function ListGroup({ title, caption, variant, children }: ListGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {title ? <SectionHeader title={title} caption={caption} /> : null}
      <Card variant={variant} isPadded={false}>
        <View style={styles.clip}>
          <View style={styles.rows}>
            <SeparatorContext value>{children}</SeparatorContext>
          </View>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  clip: { overflow: 'hidden' },
  // Every row draws a top separator; the offset clips that of whichever row renders first.
  rows: { marginTop: -borderWidths.thin },
});
