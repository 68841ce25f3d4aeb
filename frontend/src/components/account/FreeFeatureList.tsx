import { useTranslation } from 'react-i18next';

import Card from '../common/Card';
import IconLine from '../common/IconLine';
import Section from '../common/Section';

const FEATURE_NAMES = ['benefits', 'documents', 'sheets', 'followUps'] as const;

const FreeFeatureList = () => {
  const { t } = useTranslation('account');

  return (
    <Section title={t('paywall.freeTitle')}>
      <Card>
        {FEATURE_NAMES.map(name => (
          <IconLine
            key={name}
            icon="check"
            iconColor="success"
            text={t(`paywall.freeFeatures.${name}`)}
          />
        ))}
      </Card>
    </Section>
  );
};

export default FreeFeatureList;
