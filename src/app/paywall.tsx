import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card, RowCard } from '@/components/ui/card';
import { Checkmark } from '@/components/ui/checkmark';
import { choosable } from '@/components/ui/choosable';
import { ProblemText } from '@/components/ui/field';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Banner, Failure, Spinner } from '@/components/ui/states';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { useAction } from '@/context/action';
import { useNotices } from '@/context/notices';
import type { ScreenProps } from '@/context/routes';
import { useActiveEntitlement, usePlans, useSubscription } from '@/context/subscription';
import { formatSubscription } from '@/utils/format';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactNode {
  const subscription = useSubscription();
  const notices = useNotices();
  const { clearSample } = subscription;
  const entitlement = useActiveEntitlement();
  const plans = usePlans();
  const [planId, setPlanId] = useState(entitlement?.planId ?? 'monthly');
  const plan = plans.data?.find(({ id }) => id === planId);

  const buy = useAction(
    async (purchase: () => Promise<void>) => {
      await purchase();
      notices.say('Your subscription is active');
      navigation.goBack();
    },
    { inline: true },
  );
  const clear = useAction(async () => clearSample?.());

  const buttons = (
    <>
      <ProblemText text={buy.problem} />
      <Button
        size="large"
        label="Subscribe"
        disabled={!plan || buy.busy}
        onPress={() => buy.run(() => subscription.subscribe(planId))}
      />
      <Button
        variant="ghost"
        label="Restore"
        disabled={buy.busy}
        onPress={() => buy.run(subscription.restore)}
      />
    </>
  );
  return (
    <Screen title="Studio subscription" footer={buttons}>
      <Text className="text-muted">
        See the pitch, range, dynamics, sustain and phrases of any take. Recording, playback, the archive and
        reminders are always free.
      </Text>
      {entitlement && (
        <Card>
          <Row
            title={formatSubscription(entitlement)}
            detail={clearSample && 'Test switch: turn it off to clear the subscription.'}
          >
            {clearSample && <Switch on label="Test subscription" onChange={() => clear.run()} />}
          </Row>
        </Card>
      )}
      {plans.isPending && <Spinner />}
      {plans.error && (
        <Failure text="The plans could not be loaded." error={plans.error} onRetry={plans.refetch} />
      )}
      {plans.data && (
        <View role="radiogroup" aria-label="Plan" className="gap-3">
          {plans.data.map(({ id, title, price, period }) => (
            <RowCard
              key={id}
              {...choosable('radio', id === planId, () => setPlanId(id))}
              title={title}
              detail={`${price} a ${period}`}
              className="p-4"
              trailing={<Checkmark on={id === planId} />}
            />
          ))}
        </View>
      )}
      {clearSample && <Banner text="These prices are samples, and nothing is charged." />}
    </Screen>
  );
}
