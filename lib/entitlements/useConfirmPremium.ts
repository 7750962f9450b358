import { useMutation } from '@tanstack/react-query';
import { showToast } from '@/lib/feedback/toast';
import { STORE_UNREACHABLE_MESSAGE } from './storeMessages';
import { checkEntitlement } from './updateEntitlement';
import { useEntitlementDependencies } from './useEntitlementDependencies';

/** Returns the props of a button that checks the entitlement again and reports a failure in a toast. */
export function useConfirmPremium() {
  const dependencies = useEntitlementDependencies();
  const { mutate, isPending } = useMutation({
    mutationFn: () => checkEntitlement(dependencies),
    onSuccess(hasAnswered) {
      if (!hasAnswered) showToast(STORE_UNREACHABLE_MESSAGE, { tone: 'error' });
    },
  });
  return { label: 'Try again', onPress: () => mutate(), isLoading: isPending };
}
