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
    'Tap a note on the trace to hear it, or step from note to note with the arrows. Drag to move along, and pinch or use the buttons to zoom. The strip under the trace is the whole take.',
  'Pitch trace':
    'The thin line is the pitch you sang, moment by moment, over the notes of C major. Breaths and most consonants have no pitch and leave gaps. A bar runs through the centre of each note.',
  'Cents and vibrato':
    'Cents tell how far a note’s centre lies from the nearest key of a piano tuned to A4 at 440 Hz: 100 cents make a semitone. Vibrato is given as swings a second, and as how far the pitch swings to either side. Zoom in to see whether the swings are even.',
  Range:
    'Where most of the singing lies, leaving out the lowest and highest 5%. The columns show how long you spent on each note, and the dots are the lowest and highest notes that you held. Notes are named with flats or sharps as the take’s key suggests.',
  Sustain:
    'The longest notes whose centre stays within 50 cents of one pitch, and how each one ends compared with how it began. Vibrato doesn’t cut a note short.',
  Dynamics:
    'How strong the recording is, in dBFS: 0 is the most that the microphone can take. The dotted lines are your softest and loudest singing. Compare levels within a take, since they change with distance and from phone to phone.',
  Phrases:
    'Stretches of singing between pauses of more than 0.3 seconds. They are shaded on the trace. Tap one to hear it, or loop it.',
  Limits: `The analysis follows one voice from ${MIN_HZ} to ${MAX_HZ} Hz, about D2 to C6, and notes beyond that are gaps. It leaves out a fan, an echo, and a piano or backing track that is clearly softer than you. A second singer, or music nearly as loud as you, can still be traced, so use headphones for a backing track. In a very echoing room, sing close to the phone, or soft low notes can be misread and long ones split. It describes what you sang, and doesn’t know what you meant to sing.`,
};

/** A header button, and the sheet that it opens. */
export function AnalysisHelp(): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton label={TITLE} icon={Help} onPress={() => setOpen(true)} />
      {open && (
        <Overlay readOnly shape="sheet" title={TITLE} onDismiss={() => setOpen(false)}>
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
