import { Divider } from '@ui-kitten/components';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CATEGORY_ICONS } from '../../constants/categoryIcons';
import type { Reply } from '../../domain/assistant/topic';
import { useRelease } from '../../stores/contentStore';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import HumanHelpLink from '../sheets/HumanHelpLink';
import MarkdownText from '../sheets/MarkdownText';
import SheetLink from '../sheets/SheetLink';

interface Props {
  reply: Reply;
  /** Absent once the conversation has moved on: the candidates then only link to their sheets. */
  onChooseSheet?: (sheetId: string) => void;
}

const ReplyCard = ({ reply: { answer, candidateIds }, onChooseSheet }: Props) => {
  const { t } = useTranslation('assistant');
  const { sheets } = useRelease();
  // The server can be one release ahead of the phone.
  const listKnownSheets = (sheetIds: string[]) =>
    sheetIds.flatMap(id => (sheets[id] ? [{ id, ...sheets[id] }] : []));

  const renderLinks = (label: string, sheetIds: string[]) =>
    listKnownSheets(sheetIds).length > 0 && (
      <View>
        <AppText variant="captionStrong" color="textSecondary">
          {label}
        </AppText>
        {sheetIds.map(sheetId => (
          <SheetLink key={sheetId} sheetId={sheetId} />
        ))}
      </View>
    );

  if (answer) {
    const otherIds = candidateIds.filter(id => !answer.sourceIds.includes(id));
    return (
      <Card>
        <MarkdownText isExcerpt markdown={answer.text} />
        <Divider />
        {renderLinks(t('reply.source'), answer.sourceIds)}
        {renderLinks(t('reply.otherSheets'), otherIds)}
      </Card>
    );
  }

  const candidates = listKnownSheets(candidateIds);
  if (candidates.length === 0) {
    return (
      <Card>
        <AppText variant="bodyStrong">{t('reply.noSheet')}</AppText>
        <AppText color="textSecondary">{t('reply.noSheetAdvice')}</AppText>
        <HumanHelpLink />
      </Card>
    );
  }
  if (!onChooseSheet) return <Card>{renderLinks(t('reply.suggestedSheets'), candidateIds)}</Card>;

  return (
    <Card>
      <AppText variant="bodyStrong">{t('reply.candidates')}</AppText>
      <View role="group" aria-label={t('reply.candidates')}>
        {candidates.map(({ id, title, category }) => (
          <ListRow
            key={id}
            icon={CATEGORY_ICONS[category]}
            title={title}
            onPress={() => onChooseSheet(id)}
          />
        ))}
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('reply.candidatesNote')}
      </AppText>
    </Card>
  );
};

export default ReplyCard;
