import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SectionHeader } from '../../components/text/SectionHeader';
import { useCurrentDate } from '../../hooks/useClockValue';
import { useServices } from '../../hooks/useServices';
import { colors } from '../../theme';
import { DisclosureCard } from './DisclosureCard';
import { useDisclosures } from './useDisclosures';

export function PrivacyScreen(): ReactElement {
  const navigation = useNavigation();
  const isAppleDevice = useServices().healthSource.isSupported;
  const today = useCurrentDate();
  const disclosures = useDisclosures();
  return (
    <PushedScreen title="Privacy" onBack={navigation.goBack}>
      <ListGroup variant="hero">
        <ListRow
          icon={ShieldCheck}
          label="No account, ads or tracking"
          caption="Your data lives on this phone and leaves it only as this page says."
        />
        {isAppleDevice && (
          <ListRow
            icon={HeartPulse}
            label="Health data is only shown"
            caption="Ironsage never stores, syncs or sends it."
          />
        )}
      </ListGroup>
      <SectionHeader title="What can leave this phone" />
      {disclosures.map(disclosure => (
        <DisclosureCard key={disclosure.title} disclosure={disclosure} today={today} />
      ))}
      <ListGroup title="Your own copies">
        <ListRow
          icon={Share}
          iconColor={colors.textChart}
          label="Exports"
          caption="Go only where you share them, without photos or keys."
        />
        <ListRow
          icon={Archive}
          iconColor={colors.textChart}
          label="Phone backups and transfers"
          caption="Never include your photos. They may include your log, but don’t count on it."
        />
        {isAppleDevice && (
          <ListRow
            icon={Watch}
            iconColor={colors.textChart}
            label="Apple Watch"
            caption="A paired watch gets your workout straight from this phone."
          />
        )}
      </ListGroup>
    </PushedScreen>
  );
}
