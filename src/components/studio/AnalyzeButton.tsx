import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useReport } from '@/context/action';
import { useStudio } from '@/context/analysis';
import { useStack } from '@/context/routes';
import { useAnalyzeAccess } from '@/context/subscription';
import type { Take } from '@/db/takes';
import { Chart } from '@/lib/icons';

/** Starts an analysis and opens it, or leads to the Paywall, or says what the take lacks. */
export function AnalyzeButton({ take }: { take: Take }): ReactNode {
  const studio = useStudio();
  const stack = useStack();
  const report = useReport();
  const access = useAnalyzeAccess(take.durationMs);
  const hint = access?.kind === 'disabled' ? access.hint : undefined;

  function analyze(): void {
    if (access?.kind === 'paywall') return stack.navigate('Paywall');
    studio.analyze(take.id).catch(report);
    stack.navigate('Analysis', { takeId: take.id });
  }

  return (
    <>
      <Button
        size="large"
        icon={Chart}
        label={access?.kind === 'free' ? 'Analyze free' : 'Analyze'}
        accessibilityHint={hint}
        disabled={!access || hint !== undefined}
        onPress={analyze}
      />
      {hint && (
        <Text kind="caption" className="text-center">
          {hint}
        </Text>
      )}
    </>
  );
}
