import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { classes } from '@/lib/classes';

const typeScale = cva('min-w-0 text-foreground', {
  variants: {
    kind: {
      hero: 'font-heavy text-4xl tracking-tight',
      title: 'font-strong text-2xl tracking-tight',
      section: 'font-strong text-xl tracking-tight',
      row: 'font-strong text-lg',
      label: 'font-strong text-base',
      body: 'font-regular text-base',
      caption: 'font-regular text-sm text-muted',
      digits: 'font-mono text-sm text-muted',
    },
  },
});

type Kind = NonNullable<VariantProps<typeof typeScale>['kind']>;
type Props = TextProps & { kind?: Kind };

/** The most that a phone's text size setting enlarges each kind. Text that is big already grows less. */
const FONT_SCALE_LIMITS: Partial<Record<Kind, number>> = { hero: 1.3, title: 1.5, section: 1.6, row: 1.8 };
export const MAX_FONT_SCALE = 2;
/** For text in a place of fixed size. */
export const FIXED_BOX_FONT_SCALE = 1.3;

export function Text({ kind = 'body', className, ...props }: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={FONT_SCALE_LIMITS[kind] ?? MAX_FONT_SCALE}
      className={classes(typeScale({ kind }), className)}
      {...props}
    />
  );
}

/** A section's heading. */
export function Heading(props: Props): ReactNode {
  return <Text kind="section" role="heading" aria-level={2} {...props} />;
}
