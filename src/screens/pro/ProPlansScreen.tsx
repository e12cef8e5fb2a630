import CloudOff from 'lucide-react-native/icons/cloud-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { DoubleTapGuard } from '../../components/layout/DoubleTapGuard';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { SkeletonList } from '../../components/states/SkeletonList';
import { StateMessage } from '../../components/states/StateMessage';
import { AppText } from '../../components/text/AppText';
import { getYearlySavingPercent } from '../../domain/entitlement/proOffer';
import { colors } from '../../theme';
import { PlanCard } from './components/PlanCard';
import { ProBenefits } from './components/ProBenefits';
import { PurchaseFooter } from './components/PurchaseFooter';
import { describeTerms } from './proTexts';
import { useProPlans } from './useProPlans';

export function ProPlansScreen(): ReactElement {
  const {
    prices,
    selectedPrice,
    storeName,
    actions,
    selectPlan,
    reloadPrices,
    goBack,
    closeScreen,
  } = useProPlans();
  return (
    <>
      <PushedScreen
        hasGlow
        title="Choose a plan"
        onBack={goBack}
        action={<IconButton icon={X} color={colors.textData} label="Close" onPress={closeScreen} />}
        footer={<PurchaseFooter selectedPrice={selectedPrice} actions={actions} />}
      >
        {prices === null && <SkeletonList label="Loading prices" rowCount={2} />}
        {prices?.length === 0 && (
          <StateMessage
            icon={CloudOff}
            iconColor={colors.textChart}
            title="Prices unavailable"
            message={`Ironsage couldn’t reach ${storeName}. Check your connection.`}
            action={{ label: 'Retry', onPress: reloadPrices }}
          />
        )}
        {prices?.map(price => (
          <PlanCard
            key={price.plan}
            price={price}
            savingPercent={price.plan === 'yearly' ? getYearlySavingPercent(prices) : 0}
            isSelected={price === selectedPrice}
            onPress={() => selectPlan(price.plan)}
          />
        ))}
        {selectedPrice && (
          <>
            <AppText variant="caption">{describeTerms(selectedPrice, storeName)}</AppText>
            <ProBenefits variant="plain" />
          </>
        )}
      </PushedScreen>
      <DoubleTapGuard />
    </>
  );
}
