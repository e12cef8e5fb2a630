import type { ReactElement, ReactNode } from 'react';
import { PushedScreen } from '../../../components/layout/PushedScreen';
import { Screen, type ScreenProps } from '../../../components/layout/Screen';
import { TabHeader } from '../../../components/layout/TabHeader';

interface DetailScreenProps extends Pick<ScreenProps, 'footer' | 'isScrollable' | 'children'> {
  /** Shown only in the pane. */
  overline: string;
  title: string;
  action?: ReactNode;
  /** Omitted in the detail pane of the wide layout. */
  onBack?: () => void;
}

/** A pushed screen on a phone, and the pane beside the list on a wide screen. */
export function DetailScreen({
  overline,
  title,
  action,
  onBack,
  ...screenProps
}: DetailScreenProps): ReactElement {
  if (onBack) {
    return <PushedScreen title={title} action={action} onBack={onBack} {...screenProps} />;
  }
  const header = (
    <TabHeader isCollapsed={false} overline={overline} title={title} action={action} />
  );
  return <Screen isFullWidth header={header} {...screenProps} />;
}
