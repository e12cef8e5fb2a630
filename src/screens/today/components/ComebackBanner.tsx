import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/states/Banner';

export function ComebackBanner(): ReactElement {
  return (
    <Banner
      tone="warning"
      icon={Sunrise}
      title="Welcome back"
      message="Two lighter sessions bring each lift back to where it was. Tap a target to skip its ramp."
    />
  );
}
