import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/ColorSchemeContext';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, color = 'textMuted', size = 22 }: IconProps) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
