import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called on cancel, and before `onConfirm`. */
  onClose: () => void;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { isOpen, title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, onConfirm, onClose } = props;

  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <Text color="textSecondary">{message}</Text>
      <Button label={confirmLabel} variant={isDestructive ? 'destructive' : 'primary'} onPress={handleConfirm} />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
