import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';
import { palette, textGrowth, type Colour } from '../../config/theme';
import { useTextScale } from '../../hooks/useTextScale';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  colour?: Colour;
}

export function Icon({ name, size = 22, colour = 'text' }: Props): ReactNode {
  const points = Math.round(size * useTextScale(textGrowth.bar));
  return <MaterialDesignIcons name={name} size={points} color={palette[colour]} aria-hidden />;
}
