import type { ComponentType } from 'react';

export type IconComponent = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;
