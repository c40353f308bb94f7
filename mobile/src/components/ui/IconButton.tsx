import { styles } from '../../styles/ui/IconButton.styles.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Tappable } from './Tappable.tsx';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** A round outlined button, in place of a bare icon. */
  ringed?: boolean;
  disabled?: boolean;
  repeats?: boolean;
}

export function IconButton({ icon, label, onPress, ringed = false, disabled = false, repeats }: Props) {
  return (
    <Tappable
      onPress={onPress}
      repeats={repeats}
      aria-label={label}
      disabled={disabled}
      style={[styles.button, ringed && styles.ringed, disabled && styles.disabled]}
    >
      <Icon name={icon} size={22} tone={ringed ? 'main' : 'secondary'} />
    </Tappable>
  );
}
