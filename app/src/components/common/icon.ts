import type { ComponentType } from 'react';

/** A lucide icon, as `lucide-react-native/icons/NAME` exports it. */
export type Icon = ComponentType<{ size?: number; color?: string; strokeWidth?: number; fill?: string }>;
