import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { LiveText } from '@/components/ui/announcement';
import { Button } from '@/components/ui/button';
import { Tile } from '@/components/ui/icon';
import { Meter } from '@/components/ui/meter';
import { Screen } from '@/components/ui/screen';
import { useAction } from '@/context/action';
import { useOnboarding } from '@/context/onboarding';
import { useStack } from '@/context/routes';
import { Headphones, Mic, Phone, Chart, Waves } from '@/lib/icons';

const PANELS = [
  {
    icon: Headphones,
    title: 'Sing a little every day',
    text: 'Record a take, listen back, and hear how your voice changes over the weeks.',
    next: 'Continue',
  },
  {
    icon: Chart,
    title: 'See what your voice did',
    text: 'Pitch, range, dynamics, sustain and phrases, drawn for your own listening. Never a score.',
    next: 'Continue',
  },
  {
    icon: Phone,
    title: 'Yours alone',
    text: 'Your takes live only on this device. There is no account and no cloud copy, so they won’t move to a new phone, and removing the app removes them too.',
    next: 'Continue',
  },
  {
    icon: Mic,
    title: 'Let the app hear you',
    text: 'The microphone is on only while you record.',
    next: 'Allow microphone',
  },
  {
    icon: Waves,
    title: 'Ready to sing',
    text: 'Any song will do. Your first studio analysis is free.',
    next: 'Record your first take',
  },
];

export function Introduction(): ReactNode {
  const { askForMicrophone, finish } = useOnboarding();
  const stack = useStack();
  const [step, setStep] = useState(0);
  const { icon, title, text, next } = PANELS[step];

  const skip = useAction(finish);
  const advance = useAction(async () => {
    if (icon === Mic) await askForMicrophone();
    if (step < PANELS.length - 1) return setStep(step + 1);
    stack.navigate('Recorder', { first: true });
    await finish();
  });

  const buttons = (
    <>
      <Button size="large" label={next} onPress={advance.run} />
      <Button variant="ghost" label="Skip" onPress={skip.run} />
    </>
  );
  return (
    <Screen footer={buttons}>
      <View className="pt-4">
        <Meter label="Introduction" share={(step + 1) / PANELS.length} />
      </View>
      <View className="grow items-center justify-center gap-5">
        <Tile size="large" of={icon} />
        <LiveText role="heading" kind="hero" aria-level={1} className="text-center">
          {title}
        </LiveText>
        <LiveText className="max-w-sm text-center text-lg text-muted">{text}</LiveText>
      </View>
    </Screen>
  );
}
