import type { ReactElement } from 'react';
import { TabScreen } from '../../components/layout/TabScreen';

export function ProgressScreen(): ReactElement {
  return (
    <TabScreen overline="Last 12 weeks" title="Progress">
      {null}
    </TabScreen>
  );
}
