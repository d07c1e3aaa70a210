import { AccessibilityInfo } from 'react-native';
import { useToast } from 'react-native-toast-notifications';

/** Returns a function that shows one short message at a time and announces it to screen readers. */
export function useShowToast(): (message: string) => void {
  const toast = useToast();
  return (message) => {
    toast.hideAll();
    toast.show(message);
    AccessibilityInfo.announceForAccessibility(message);
  };
}
