import { cva, type VariantProps } from 'class-variance-authority';
import type { ComponentPropsWithRef, ReactElement } from 'react';
import { Text as NativeText, type TextStyle } from 'react-native';

import { cn } from '@/lib/class-names';

export const MAX_FONT_SCALE = 1.5;
/** For text in a row that cannot wrap or grow. */
export const MAX_TOOLBAR_FONT_SCALE = 1.15;
/** The monospaced font otherwise joins `|-` and `--`. */
export const NO_LIGATURES_STYLE: TextStyle = { fontVariant: ['no-contextual'] };

// `min-w-0` lets a long word wrap inside a row in a browser, as it does on a phone.
const textVariants = cva('min-w-0', {
  variants: {
    variant: {
      display: 'font-display text-[38px] leading-[42px] tracking-[-0.5px] text-foreground',
      title: 'font-display text-[28px] leading-[34px] tracking-[-0.3px] text-foreground',
      heading: 'font-display text-[20px] leading-[26px] text-foreground',
      subheading: 'font-display text-[16px] leading-[22px] text-foreground',
      body: 'font-sans text-[15px] leading-[21px] text-foreground',
      muted: 'font-sans text-[15px] leading-[21px] text-muted-foreground',
      label: 'font-semibold text-[14px] leading-[19px] text-foreground',
      caption: 'font-sans text-[13px] leading-[18px] text-muted-foreground',
      micro: 'font-medium text-[11px] leading-[14px] text-foreground',
      mono: 'font-mono text-[13px] leading-[18px] text-foreground',
      /** Inherits the style of the enclosing Text. */
      inline: '',
    },
  },
  defaultVariants: { variant: 'body' },
});

type TextProps = ComponentPropsWithRef<typeof NativeText> & VariantProps<typeof textVariants>;

export function Text({ variant, className, style, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={cn(textVariants({ variant }), className)}
      style={variant === 'mono' ? [NO_LIGATURES_STYLE, style] : style}
      {...props}
    />
  );
}
