// Text on the type scale, in the theme's colours.
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { inkColour, type Ink } from '../theme/palettes';
import { typeScale, type TextVariant } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Ink;
  /** For text on a coloured ground; outranks `tone`. */
  colour?: string;
  struck?: boolean;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  colour,
  struck,
  centred,
  style,
  ...rest
}: Props): ReactElement {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        typeScale[variant],
        { color: colour ?? inkColour(theme, tone), flexShrink: 1 },
        struck && { textDecorationLine: 'line-through' },
        centred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

/** Small, muted text beneath or beside the main thing. */
export function SmallPrint(
  props: Omit<Props, 'variant' | 'tone'>
): ReactElement {
  return <Text {...props} variant="detail" tone="muted" />;
}
