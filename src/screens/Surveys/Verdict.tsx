import Column from '../../components/Column';
import Disc from '../../components/Disc';
import type { IconName } from '../../components/Icon';
import Label from '../../components/Label';
import { useAnnouncement } from '../../libs/hooks/useAnnouncement';
import type { Tone } from '../../libs/theme';

const MOODS = {
  good: { ground: 'goodGround', tone: 'good' },
  bad: { ground: 'badGround', tone: 'bad' },
  tint: { ground: 'tint', tone: 'accent' },
  outline: { ground: 'card', tone: 'muted' },
} satisfies Record<string, Record<string, Tone>>;

export type Mood = keyof typeof MOODS;

interface VerdictProps {
  icon: IconName;
  mood: Mood;
  title: string;
  message: string;
}

/** Says how something turned out. */
const Verdict: React.FC<VerdictProps> = ({ icon, mood, title, message }) => {
  useAnnouncement(title);
  return (
    <Column gap="s" align="center">
      <Disc icon={icon} size={72} {...MOODS[mood]} />
      <Label role="heading" variant="heading" center>
        {title}
      </Label>
      <Label tone="muted" center>
        {message}
      </Label>
    </Column>
  );
};

export default Verdict;
