import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { classes } from '@/lib/classes';

const typeScale = cva('text-foreground', {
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
  defaultVariants: { kind: 'body' },
});

export function Text({ kind, className, ...props }: TextProps & VariantProps<typeof typeScale>): ReactNode {
  return (
    <NativeText maxFontSizeMultiplier={2} className={classes(typeScale({ kind }), className)} {...props} />
  );
}

/** A section's heading. */
export function Heading(props: TextProps & VariantProps<typeof typeScale>): ReactNode {
  return <Text kind="section" role="heading" aria-level={2} {...props} />;
}
