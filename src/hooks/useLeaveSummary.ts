import { StackActions, useNavigation } from '@react-navigation/native';
import { selectIsProIntroDue } from '../store/planner/entitlementSelectors';
import { proIntroShown } from '../store/planner/entitlementSlice';
import { useAppDispatch, useAppSelector } from './storeHooks';

/** Returns the function that closes the Summary. When the Pro intro is due, it replaces the Summary. */
export function useLeaveSummary(): () => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isProIntroDue = useAppSelector(selectIsProIntroDue);

  return () => {
    if (isProIntroDue) {
      dispatch(proIntroShown());
      navigation.dispatch(StackActions.replace('Pro', { source: 'summary' }));
    } else {
      navigation.goBack();
    }
  };
}
