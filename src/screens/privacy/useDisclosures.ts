import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Cloud from 'lucide-react-native/icons/cloud';
import Receipt from 'lucide-react-native/icons/receipt';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Tv from 'lucide-react-native/icons/tv';
import Utensils from 'lucide-react-native/icons/utensils';
import { useAppSelector } from '../../hooks/storeHooks';
import { useServices } from '../../hooks/useServices';
import { selectLastFoodSearchAt } from '../../store/food/foodSearchSlice';
import { selectLastReceiptTransmission } from '../../store/planner/entitlementSlice';
import { selectAiProvider, selectLastPlanTransmission } from '../../store/planner/plannerSlice';
import { useGetSyncStateQuery } from '../../store/sync/syncApi';
import { selectSync } from '../../store/sync/syncSlice';

/** One kind of data that can leave the phone. */
export interface Disclosure {
  icon: LucideIcon;
  title: string;
  recipient: string;
  description: string;
  /** Null when it was never sent, and undefined while that is unknown. */
  sentAt: number | null | undefined;
  host?: string;
}

export function useDisclosures(): Disclosure[] {
  const { cloudStore } = useServices();
  const { data: sync } = useGetSyncStateQuery();
  const { liveSessionSentAt } = useAppSelector(selectSync);
  const foodSearchAt = useAppSelector(selectLastFoodSearchAt);
  const isHosted = useAppSelector(selectAiProvider) === 'hosted';
  const planTransmission = useAppSelector(selectLastPlanTransmission);
  const receiptTransmission = useAppSelector(selectLastReceiptTransmission);

  const cloudDisclosures: Disclosure[] = [
    {
      icon: Cloud,
      title: 'Your log',
      recipient: 'To your private iCloud',
      description:
        'Plans, workouts, food, water, body weights and training settings, while iCloud sync is on. We can’t read any of it. Turning sync off leaves that copy in iCloud.',
      sentAt: sync?.log.lastSentAt,
    },
    {
      icon: Tv,
      title: 'The workout in progress',
      recipient: 'To your private iCloud',
      description: 'Its sets and rest timer, for your Apple TV, while iCloud sync is on.',
      sentAt: liveSessionSentAt,
    },
    {
      icon: Camera,
      title: 'Progress photos',
      recipient: 'To your private iCloud',
      description:
        'Encrypted photos and their keys, while Photo sync is on. Apple can unlock iCloud data unless you turn on Advanced Data Protection. Photos never reach our server.',
      sentAt: sync?.photos.lastSentAt,
    },
  ];
  return [
    ...(cloudStore.isSupported ? cloudDisclosures : []),
    {
      icon: Utensils,
      title: 'Food searches',
      recipient: 'To Open Food Facts',
      description:
        'The words or barcode that you submit. Opening a result that has no serving size sends its barcode too. Your food log is never sent there.',
      sentAt: foodSearchAt,
    },
    {
      icon: Sparkles,
      title: 'AI plan requests',
      recipient: isHosted ? 'To our server and its AI provider' : 'To the AI provider you chose',
      description: `Your request and the training context that you preview, only when you ask for a plan. ${isHosted ? 'A random install ID and your workout count, up to 3, go with it.' : 'Your key goes with it.'}`,
      sentAt: null,
      ...planTransmission,
    },
    {
      icon: Receipt,
      title: 'Pro receipt',
      recipient: 'To our server',
      description:
        'The store’s receipt and a random install ID, only if you bought Pro, to check that it is active.',
      sentAt: null,
      ...receiptTransmission,
    },
  ];
}
