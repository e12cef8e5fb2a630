import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { colors } from '../../../theme';
import type { ProPlans } from '../useProPlans';
import { BillingNotice } from './BillingNotice';

type PurchaseFooterProps = Pick<ProPlans, 'selectedPrice' | 'actions'>;

export function PurchaseFooter({ selectedPrice, actions }: PurchaseFooterProps): ReactElement {
  const navigation = useNavigation();
  const privacyAction = { label: 'Privacy', onPress: () => navigation.navigate('Privacy') };
  return (
    <>
      <BillingNotice actions={actions} />
      {selectedPrice && (
        <Button
          label={selectedPrice.trialDayCount > 0 ? 'Start free trial' : 'Subscribe'}
          isBusy={actions.isPurchasing}
          onPress={() => actions.startPurchase(selectedPrice.plan)}
        />
      )}
      <View style={styles.links}>
        {[actions.restoreAction, actions.termsAction, privacyAction].map(action => (
          <Button
            key={action.label}
            isCompact
            variant="tertiary"
            color={colors.textData}
            {...action}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
