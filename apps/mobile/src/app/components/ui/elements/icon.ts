import type { ComponentType } from 'react';

/** A lucide icon, imported by subpath, or a brand icon. */
export type Icon = ComponentType<{ size?: number; color?: string }>;
