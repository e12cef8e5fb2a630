import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { BodyMap } from '../../../components/graphics/BodyMap';
import { AppText } from '../../../components/text/AppText';
import { getTrainedMuscles } from '../../../domain/movement/trainedMuscles';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectMovementLibrary } from '../../../store/log/logSelectors';
import { breakpoints, colors, sizes, spacing } from '../../../theme';

interface WorkoutHeroProps {
  overline: ReactNode;
  title: string;
  caption: string;
  highlight?: string;
  movementIds: readonly string[];
  /** The main button. */
  action: ReactNode;
  secondaryAction?: ReactNode;
}

const MIN_REGULAR_WIDTH = breakpoints.narrow - 2 * spacing.gutter;

export function WorkoutHero({
  overline,
  title,
  caption,
  highlight,
  movementIds,
  action,
  secondaryAction,
}: WorkoutHeroProps): ReactElement {
  const library = useAppSelector(selectMovementLibrary);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  // The card is measured because a tablet's column can be narrower than a phone.
  const [cardWidth, setCardWidth] = useState(windowWidth - 2 * spacing.gutter);
  const isNarrow = cardWidth < MIN_REGULAR_WIDTH * fontScale;
  const hasActionRow = isNarrow || Boolean(secondaryAction);
  return (
    <Card variant="hero" onLayout={event => setCardWidth(event.nativeEvent.layout.width)}>
      <View style={styles.row}>
        <View style={styles.main}>
          <View style={styles.text}>
            {overline}
            <AppText variant="heroTitle" numberOfLines={3}>
              {title}
            </AppText>
            <AppText variant="caption" color={colors.textData}>
              {caption}
            </AppText>
            {highlight ? (
              <AppText variant="captionStrong" color={colors.action}>
                {highlight}
              </AppText>
            ) : null}
          </View>
          {!hasActionRow && action}
        </View>
        <View style={styles.bodyMap}>
          <BodyMap
            size={isNarrow ? sizes.bodyMapSmall : sizes.bodyMapLarge}
            {...getTrainedMuscles(movementIds.flatMap(id => library.get(id) ?? []))}
          />
        </View>
      </View>
      {hasActionRow && (
        <View style={[styles.row, styles.actions]}>
          <View style={styles.main}>{action}</View>
          {secondaryAction}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  main: { flex: 1 },
  text: { flexGrow: 1, gap: spacing.xxs, paddingBottom: spacing.md },
  bodyMap: { marginLeft: -spacing.xs, marginRight: -spacing.sm },
  actions: { paddingTop: spacing.md },
});
