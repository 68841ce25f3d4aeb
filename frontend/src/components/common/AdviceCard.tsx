import AppText from './AppText';
import Card from './Card';
import type { IconName } from './Icon';
import IconLine from './IconLine';

interface Props {
  title: string;
  icon: IconName;
  /** One piece of advice per line. */
  text: string;
}

const AdviceCard = ({ title, icon, text }: Props) => (
  <Card>
    <AppText variant="bodyStrong" role="heading" aria-level={2}>
      {title}
    </AppText>
    {text.split('\n').map(line => (
      <IconLine key={line} isCaption icon={icon} text={line} />
    ))}
  </Card>
);

export default AdviceCard;
