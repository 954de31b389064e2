import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';
import { palette, type Colour } from '../../config/theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  colour?: Colour;
}

export function Icon({ name, size = 22, colour = 'text' }: Props): ReactNode {
  return <MaterialDesignIcons name={name} size={size} color={palette[colour]} aria-hidden />;
}
