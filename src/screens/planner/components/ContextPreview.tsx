import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { AppText } from '../../../components/text/AppText';
import { useSheet } from '../../../hooks/useSheet';
import type { PlanRequest } from '../../../services/planner/Planner';
import { colors, sizes, spacing } from '../../../theme';
import { codeFontFamily } from '../../../theme/codeFont';
import { listBodyBlocks, listRequestRows } from '../describeRequest';
import { ContextRow } from './ContextRow';
import { PrivacyNote } from './PrivacyNote';

interface ContextPreviewProps {
  request: PlanRequest;
}

const DESTINATION_TEXTS: Record<PlanRequest['provider'], string> = {
  hosted:
    'Sent with a random install ID to the Ironsage server, which passes it to its AI provider and doesn’t store it.',
  own: 'Sent straight to your provider, with your key and Ironsage’s fixed coaching instructions.',
};

export function ContextPreview({ request }: ContextPreviewProps): ReactElement {
  const textSheet = useSheet();
  return (
    <>
      <ListGroup variant="data" title="What will be sent" caption="Tap to leave out">
        {listRequestRows(request).map(row => (
          <ContextRow key={row.label} {...row} />
        ))}
        <ListRow
          label="See the exact text"
          labelColor={colors.action}
          onPress={() => textSheet.open()}
          style={styles.link}
        />
      </ListGroup>
      <PrivacyNote text="Only this and your request are sent, when you tap Generate. Photos, food and health data never are." />
      <Sheet title="The exact text" {...textSheet.props}>
        <AppText variant="caption">{DESTINATION_TEXTS[request.provider]}</AppText>
        <Card variant="well" style={styles.text}>
          {textSheet.props.isVisible &&
            listBodyBlocks(request).map((block, index) => (
              <AppText
                key={index}
                selectable
                variant="footnote"
                color={colors.textData}
                style={styles.code}
              >
                {block}
              </AppText>
            ))}
        </Card>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget },
  text: { gap: spacing.sm },
  code: { fontFamily: codeFontFamily },
});
