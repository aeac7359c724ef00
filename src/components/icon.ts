import type {ComponentType} from 'react';

/** A Lucide icon, imported from `lucide-react-native/icons/<name>`. */
export type Icon = ComponentType<{size?: number; color?: string}>;
