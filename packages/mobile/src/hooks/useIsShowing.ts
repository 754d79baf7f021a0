// Whether this screen is the one in front of the user.
import { useIsFocused } from '@react-navigation/native';
import { useIsForeground } from '../stores/connection';

export function useIsShowing(): boolean {
  const focused = useIsFocused();
  return useIsForeground() && focused;
}
