import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from './theme';
import { useLayout } from './useLayout';

/** Import each icon by its own path, `lucide-react-native/icons/<name>`: the package's index bundles all of them. */
export type IconComponent = LucideIcon;

interface IconProps {
  readonly icon: IconComponent;
  readonly color?: string;
  readonly size?: number;
}

export function Icon({ icon: Glyph, color = colors.text, size = 20 }: IconProps): ReactElement {
  const { scale } = useLayout();
  return (
    <View aria-hidden>
      <Glyph color={color} size={Math.round(size * scale)} />
    </View>
  );
}
