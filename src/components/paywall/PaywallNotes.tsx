import type { ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Banner } from '@/components/ui/states';
import { Switch } from '@/components/ui/switch';
import { MIN_ANALYSIS_MS } from '@/constants/limits';
import { useAction } from '@/context/action';
import { useActiveEntitlement, useStanding, useSubscription } from '@/context/subscription';
import { useTake } from '@/context/takes';
import { HONOURED_DAYS } from '@/rules/entitlement';
import { formatSubscription } from '@/utils/format';

/** Warns when the take that led here is one that no plan can analyze. */
export function ShortTakeNote({ takeId }: { takeId: string }): ReactNode {
  const take = useTake(takeId).data;
  if (!take || take.durationMs >= MIN_ANALYSIS_MS) return null;
  const text = `This take is too short to analyze, even with a subscription. A take needs at least ${MIN_ANALYSIS_MS / 1000} s.`;
  return <Banner alert text={text} />;
}

/** The subscription that the singer already has, if any. */
export function CurrentSubscription(): ReactNode {
  const { clearSample } = useSubscription();
  const entitlement = useActiveEntitlement();
  const clear = useAction(async () => clearSample?.());
  if (useStanding() === 'unchecked') {
    const text = `Your subscription has not been checked for over ${HONOURED_DAYS} days. Reconnect to the internet to restore it; there is no need to pay again.`;
    return <Banner alert text={text} />;
  }
  if (!entitlement) return null;
  return (
    <Card>
      <Row
        title={formatSubscription(entitlement)}
        detail={clearSample && 'Test switch: turn it off to clear the subscription.'}
      >
        {clearSample && <Switch on label="Test subscription" onChange={() => clear.run()} />}
      </Row>
    </Card>
  );
}
