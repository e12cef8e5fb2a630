import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { AppText } from '../../../components/text/AppText';
import { Figure } from '../../../components/text/Figure';
import type { PhotoSetReference } from '../../../domain/photos/photoSet';
import { formatWeight } from '../../../domain/weight/formatWeight';
import { useGetPhotoSetsQuery } from '../../../store/photos/photoApi';
import { useBodyWeight } from '../components/useBodyWeight';

interface SetPagerProps {
  set: PhotoSetReference;
  onChange: (set: PhotoSetReference) => void;
}

export function SetPager({ set, onChange }: SetPagerProps): ReactElement | null {
  const { data: sets = [] } = useGetPhotoSetsQuery();
  const bodyWeight = useBodyWeight(set.date);
  const index = sets.findIndex(({ id }) => id === set.id);
  if (index === -1) {
    return null;
  }
  const earlierSet = sets[index + 1];
  const laterSet = sets[index - 1];
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label="Earlier set"
        isDisabled={!earlierSet}
        onPress={() => earlierSet && onChange(earlierSet)}
      />
      <View style={styles.text}>
        {bodyWeight && <Figure variant="setValue" value={formatWeight(bodyWeight)} />}
        <AppText variant="footnote">{`Set ${sets.length - index} of ${sets.length}`}</AppText>
      </View>
      <IconButton
        icon={ChevronRight}
        label="Later set"
        isDisabled={!laterSet}
        onPress={() => laterSet && onChange(laterSet)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, alignItems: 'center' },
});
