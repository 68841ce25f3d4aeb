import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listMissingContactFields, type OfferedForm } from '../../domain/forms/planForm';
import { useOfficialForm } from '../../hooks/forms/useOfficialForm';
import { useProfile } from '../../stores/profileStore';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Card from '../common/Card';
import QuestionSheet from '../profile/QuestionSheet';
import FormReport from './FormReport';

interface Props {
  form: OfferedForm;
  benefitCode: string;
  buttonLabel: string;
}

const FormCard = ({ form, benefitCode, buttonLabel }: Props) => {
  const { t } = useTranslation(['forms', 'common']);
  const missingFields = listMissingContactFields(useProfile());
  const { isBusy, hasFailed, outcome, exportForm } = useOfficialForm(form, benefitCode);
  const [isAsking, setIsAsking] = useState(false);
  const { title, cerfaNumber, description, officialUrl } = form.template;

  return (
    <Card>
      <View>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('cerfaNumber', { number: cerfaNumber })}
        </AppText>
      </View>
      {description !== undefined && <AppText variant="caption">{description}</AppText>}
      <Button
        variant="secondary"
        label={buttonLabel}
        isBusy={isBusy}
        onPress={missingFields.length > 0 ? () => setIsAsking(true) : exportForm}
      />
      {hasFailed && (
        <Banner
          tone="danger"
          message={t('exportFailed')}
          action={{ label: t('common:actions.retry'), onPress: exportForm }}
        />
      )}
      {outcome && <FormReport outcome={outcome} officialUrl={officialUrl} />}
      {isAsking && (
        <QuestionSheet
          fields={missingFields}
          onClose={() => setIsAsking(false)}
          onComplete={exportForm}
        />
      )}
    </Card>
  );
};

export default FormCard;
