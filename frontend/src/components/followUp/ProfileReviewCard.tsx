import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { REVIEW_INTERVAL_MONTHS } from '../../domain/followUp/checkRights';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import { confirmProfile } from '../../stores/followUpStore';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';

const ProfileReviewCard = () => {
  const { t } = useTranslation('followUp');
  const navigation = useNavigation();
  const today = useToday();
  const showToast = useToast();

  const handleConfirm = () => {
    confirmProfile(today);
    showToast(t('review.confirmed'));
  };

  return (
    <Card>
      <AppText variant="heading" role="heading" aria-level={2}>
        {t('review.title')}
      </AppText>
      <AppText color="textSecondary">
        {t('review.message', { months: REVIEW_INTERVAL_MONTHS })}
      </AppText>
      <Button
        variant="secondary"
        label={t('review.open')}
        onPress={() => navigation.navigate('Tabs', { screen: 'File' })}
      />
      <Button variant="tertiary" label={t('review.confirm')} onPress={handleConfirm} />
    </Card>
  );
};

export default ProfileReviewCard;
