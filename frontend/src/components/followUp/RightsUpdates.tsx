import { useTranslation } from 'react-i18next';

import { isReviewDue } from '../../domain/followUp/checkRights';
import { useRightsCheck } from '../../hooks/followUp/useRightsCheck';
import { useToday } from '../../hooks/useToday';
import { useRelease } from '../../stores/contentStore';
import { dismissUpdates, useFollowUpStore } from '../../stores/followUpStore';
import RowGroup from '../common/RowGroup';
import Section from '../common/Section';
import TextLink from '../common/TextLink';
import ProfileReviewCard from './ProfileReviewCard';
import RightsUpdateRow from './RightsUpdateRow';
import UpcomingRightCard from './UpcomingRightCard';

/** The next ones appear as these are dismissed or tracked. */
const MAX_UPCOMING_COUNT = 2;

const RightsUpdates = () => {
  const { t } = useTranslation('followUp');
  const { benefits } = useRelease();
  const today = useToday();
  const isChecked = useRightsCheck();
  const { updates, upcomingRights, dismissedUpcomingCodes, reviewDate } = useFollowUpStore();
  if (!isChecked) return null;

  const upcomingCards = upcomingRights
    .filter(({ code, date }) => date > today && !dismissedUpcomingCodes.includes(code))
    .slice(0, MAX_UPCOMING_COUNT)
    .flatMap(right => {
      const benefit = benefits[right.code];
      return benefit ? <UpcomingRightCard key={right.code} right={right} benefit={benefit} /> : [];
    });
  const updateRows = updates.flatMap(update => {
    const benefit = benefits[update.code];
    return benefit ? <RightsUpdateRow key={update.code} update={update} benefit={benefit} /> : [];
  });

  return (
    <>
      {updateRows.length > 0 && (
        <Section
          title={t('updates.title')}
          accessory={<TextLink label={t('updates.dismiss')} onPress={dismissUpdates} />}
        >
          <RowGroup>{updateRows}</RowGroup>
        </Section>
      )}
      {isReviewDue(reviewDate, today) && <ProfileReviewCard />}
      {upcomingCards.length > 0 && <Section title={t('upcoming.title')}>{upcomingCards}</Section>}
    </>
  );
};

export default RightsUpdates;
