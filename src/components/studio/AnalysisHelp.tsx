import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { MAX_HZ, MIN_HZ } from '@/analysis';
import { IconButton } from '@/components/ui/button';
import { Overlay } from '@/components/ui/overlay';
import { Heading, Text } from '@/components/ui/text';
import { Help } from '@/lib/icons';

const TITLE = 'About this analysis';

const TOPICS = {
  'Getting around':
    'Tap a chart to move the playhead, drag to move along, and pinch or use the buttons to zoom. The strip under the charts is the whole take.',
  'Pitch trace':
    'The pitch you sang, moment by moment, over the notes of C major. Breaths and most consonants have no pitch and leave gaps, and a brief creak far under the singing falls off the chart. Cents tell how far you are from the nearest note, with A4 at 440 Hz: 100 cents make a semitone.',
  Dynamics:
    'How strong the recording is, in dBFS: 0 is the most that the microphone can take. The dotted lines are your softest and loudest singing. Compare levels within a take, since they change with distance and from phone to phone.',
  Range:
    'Where most of the singing lies, leaving out the lowest and highest 5%. The dots on the keyboard are the lowest and highest notes that you held.',
  Sustain:
    'The longest note whose centre stays within 50 cents of one pitch. Vibrato doesn’t cut it short. It is boxed on the trace.',
  Phrases: 'Stretches of singing between pauses of more than 0.3 seconds. They are shaded on the trace.',
  Limits: `The analysis follows one unaccompanied voice from ${MIN_HZ} to ${MAX_HZ} Hz, about C#2 to C#6. Instruments, other voices and strong echo can mislead it. It describes what you sang, and doesn’t know what you meant to sing.`,
};

/** A header button, and the sheet that it opens. */
export function AnalysisHelp(): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton label={TITLE} icon={Help} onPress={() => setOpen(true)} />
      {open && (
        <Overlay shape="sheet" title={TITLE} onDismiss={() => setOpen(false)}>
          {Object.entries(TOPICS).map(([topic, text]) => (
            <View key={topic} className="gap-1">
              <Heading kind="label" aria-level={3}>
                {topic}
              </Heading>
              <Text className="text-muted">{text}</Text>
            </View>
          ))}
        </Overlay>
      )}
    </>
  );
}
