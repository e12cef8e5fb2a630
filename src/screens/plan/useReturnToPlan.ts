import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes the pushed screens and selects the Plan tab. */
export function useReturnToPlan(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true });
}
