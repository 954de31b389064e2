import { useNavigation } from '@react-navigation/native';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { checkedSides, preferencesChanged } from '../store/slices/preferences';
import { useServices } from './useServices';

/** Null once the sides are known to be right, or the offer has been turned down. */
export function useSideCheckOffer(): { accept(): void; decline(): void } | null {
  const { tracker } = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const due = useAppSelector(
    ({ preferences }) => !preferences.sideCheckOffered && !checkedSides(preferences, tracker),
  );
  const accept = (): void => navigation.navigate('SideCheck');
  function decline(): void {
    dispatch(preferencesChanged({ sideCheckOffered: true }));
  }
  return due ? { accept, decline } : null;
}
