import type { ReactNode } from 'react';
import { ReminderCard } from '@/components/settings/ReminderCard';
import { StorageCard } from '@/components/settings/StorageCard';
import { Button } from '@/components/ui/button';
import { Card, RowCard } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useStack } from '@/context/routes';
import { useActiveEntitlement, useStanding } from '@/context/subscription';
import { formatSubscription } from '@/utils/format';

export function SettingsScreen(): ReactNode {
  const stack = useStack();
  const entitlement = useActiveEntitlement();
  const status =
    useStanding() === 'unchecked'
      ? 'Reconnect to the internet to restore it'
      : formatSubscription(entitlement);
  return (
    <Screen tab title="Settings">
      <ReminderCard />
      <Card>
        <Row title="Subscription" detail={status}>
          <Button variant="secondary" label="Manage" onPress={() => stack.navigate('Paywall')} />
        </Row>
      </Card>
      <RowCard
        title="Feedback"
        detail="Tell us about a bug or an idea"
        className="p-4"
        onPress={() => stack.navigate('Feedback')}
      />
      <StorageCard />
    </Screen>
  );
}
