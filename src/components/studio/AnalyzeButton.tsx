import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useRef } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useReport } from '@/context/action';
import { useStudio } from '@/context/analysis';
import { useStack } from '@/context/routes';
import { useAnalyzeAccess } from '@/context/subscription';
import type { Take } from '@/db/takes';
import { classes } from '@/lib/classes';
import { Chart } from '@/lib/icons';

interface Props extends Pick<ButtonProps, 'variant' | 'size' | 'icon' | 'className'> {
  take: Take;
  /** Tells two buttons apart, as in "Analyze A". */
  name?: string;
  /** Stays on this screen instead of opening the analysis. */
  inPlace?: boolean;
}

/** Starts an analysis and opens it, by way of the Paywall if need be; or says what the take lacks. */
export function AnalyzeButton({ take, name, inPlace, className, ...button }: Props): ReactNode {
  const studio = useStudio();
  const stack = useStack();
  const report = useReport();
  const access = useAnalyzeAccess(take.durationMs);
  const hint = access?.kind === 'disabled' ? access.hint : undefined;
  const subscribed = access?.kind === 'subscriber';
  const sentToPaywall = useRef(false);

  const analyze = useCallback(() => {
    studio.analyze(take.id).catch(report);
    if (!inPlace) stack.navigate('Analysis', { takeId: take.id });
  }, [studio, stack, report, take.id, inPlace]);

  function openPaywall(): void {
    sentToPaywall.current = true;
    stack.navigate('Paywall', { takeId: take.id });
  }

  useFocusEffect(
    useCallback(() => {
      if (sentToPaywall.current && subscribed) analyze();
      sentToPaywall.current = false;
    }, [subscribed, analyze]),
  );

  return (
    <View className={classes('gap-2', className)}>
      <Button
        size="large"
        icon={Chart}
        {...button}
        label={['Analyze', name, access?.kind === 'free' && 'free'].filter(Boolean).join(' ')}
        accessibilityHint={hint}
        disabled={!access || hint !== undefined}
        onPress={access?.kind === 'paywall' ? openPaywall : analyze}
      />
      {hint && (
        <Text kind="caption" className="text-center">
          {hint}
        </Text>
      )}
    </View>
  );
}
