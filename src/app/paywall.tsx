import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CurrentSubscription, ShortTakeNote } from '@/components/paywall/PaywallNotes';
import { AnalysisPreview } from '@/components/studio/AnalysisPreview';
import { useAnnouncement } from '@/components/ui/announcement';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { Checkmark } from '@/components/ui/checkmark';
import { choosable } from '@/components/ui/choosable';
import { ProblemText } from '@/components/ui/field';
import { Screen } from '@/components/ui/screen';
import { Banner, Failure, Spinner } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { MIN_ANALYSIS_MS } from '@/constants/limits';
import { useAction } from '@/context/action';
import { useGoBack } from '@/context/leaving';
import { useNotices } from '@/context/notices';
import type { ScreenProps } from '@/context/routes';
import { useActiveEntitlement, useIsBuying, usePlans, useSubscription } from '@/context/subscription';

/** On a shorter screen, the picture would push the prices out of sight. */
const TALL_PX = 760;
const WAITING = 'Waiting for the store…';

function Waiting(): ReactNode {
  useAnnouncement(WAITING);
  return (
    <View className="flex-row items-center justify-center gap-2">
      <Spinner small label="Purchasing" />
      <Text kind="caption">{WAITING}</Text>
    </View>
  );
}

export function PaywallScreen({ route: { params } }: ScreenProps<'Paywall'>): ReactNode {
  const subscription = useSubscription();
  const notices = useNotices();
  const goBack = useGoBack();
  const buying = useIsBuying();
  const entitlement = useActiveEntitlement();
  const plans = usePlans();
  const [planId, setPlanId] = useState(entitlement?.planId ?? 'monthly');
  const plan = plans.data?.find(({ id }) => id === planId);
  const previewFirst = useWindowDimensions().height >= TALL_PX && !entitlement;

  const buy = useAction(
    async (purchase: () => Promise<void>) => {
      await purchase();
      notices.say('Your subscription is active');
      goBack();
    },
    { inline: true },
  );

  const buttons = (
    <>
      {buying && <Waiting />}
      <ProblemText text={buy.problem} />
      <Button
        size="large"
        label="Subscribe"
        disabled={!plan || buying}
        onPress={() => buy.run(() => subscription.subscribe(planId))}
      />
      <Button
        variant="ghost"
        label="Restore"
        disabled={buying}
        onPress={() => buy.run(subscription.restore)}
      />
    </>
  );
  return (
    <Screen title="Studio subscription" footer={buttons}>
      {params?.takeId && <ShortTakeNote takeId={params.takeId} />}
      <CurrentSubscription />
      {previewFirst && <AnalysisPreview />}
      <Text className="text-muted">
        See the pitch, range, dynamics, sustain and phrases of any take of {MIN_ANALYSIS_MS / 1000} s or
        longer. Recording, playback, the archive and reminders are always free.
      </Text>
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
      {subscription.clearSample && <Banner text="These prices are samples, and nothing is charged." />}
      {!previewFirst && <AnalysisPreview />}
    </Screen>
  );
}
