import { useTranslation } from 'react-i18next';

import type { FormOutcome } from '../../hooks/forms/useOfficialForm';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import ExternalLink from '../common/ExternalLink';
import IconLine from '../common/IconLine';

interface Props {
  outcome: FormOutcome;
  officialUrl: string;
}

/** Says which document was produced, and what the user still has to write. */
const FormReport = ({ outcome, officialUrl }: Props) => {
  const { t } = useTranslation('forms');

  if (outcome.kind === 'answer_sheet') {
    return (
      <>
        <Banner
          tone="warning"
          title={t('fallback.title')}
          message={t(`fallback.${outcome.reason}`)}
        />
        <ExternalLink url={officialUrl} label={t('fallback.openBlankForm')} />
      </>
    );
  }

  return (
    <>
      <Banner tone="success" title={t('filled.title')} message={t('filled.message')} />
      {outcome.hasAmounts && <IconLine isCaption icon="info" text={t('amountNotice')} />}
      {outcome.blankFields.length > 0 && (
        <AppText variant="bodyStrong" role="heading" aria-level={3}>
          {t('blankFields.title')}
        </AppText>
      )}
      {outcome.blankFields.map(field => (
        <IconLine
          key={field.label}
          isCaption
          icon={field.reason === 'manual' ? 'edit-3' : 'alert-triangle'}
          iconColor={field.reason === 'manual' ? 'textSecondary' : 'warning'}
          text={t(`blankFields.${field.reason}`, field)}
        />
      ))}
    </>
  );
};

export default FormReport;
