import { useTranslation } from 'react-i18next';

import Card from '../common/Card';
import Collapsible from '../common/Collapsible';
import IconLine from '../common/IconLine';
import Section from '../common/Section';

/** A longer list pushes the steps of the claim several screens down. */
const MAX_EXPANDED_NOTES = 4;

const BenefitNotes = ({ notes }: { notes: string[] }) => {
  const { t } = useTranslation('benefits');
  const card = (
    <Card>
      {notes.map(note => (
        <IconLine key={note} isCaption icon="info" text={note} />
      ))}
    </Card>
  );

  return notes.length > MAX_EXPANDED_NOTES ? (
    <Collapsible isSection title={t('detail.collapsedNotes', { number: notes.length })}>
      {card}
    </Collapsible>
  ) : (
    <Section title={t('detail.notes')}>{card}</Section>
  );
};

export default BenefitNotes;
