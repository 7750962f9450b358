import { Icon } from './Icon';

const ICONS = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

/** The visual state of an option. The surrounding control carries the role. */
export function SelectionMark({ type, isChecked }: { type: keyof typeof ICONS; isChecked: boolean }) {
  return (
    <Icon
      name={isChecked ? ICONS[type].checked : ICONS[type].unchecked}
      size={22}
      color={isChecked ? 'accent' : 'borderStrong'}
    />
  );
}
