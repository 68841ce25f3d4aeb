import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChildDraft } from '../../domain/profile/answerDraft';
import { spacing } from '../../styles/tokens';
import Button from '../common/Button';
import ChoiceField from '../common/ChoiceField';
import type { FieldProps } from '../common/Field';
import ChildCard from './ChildCard';

interface Props extends FieldProps {
  drafts: ChildDraft[] | null;
  /** The child that `error` concerns. */
  invalidIndex?: number;
  onChange: (drafts: ChildDraft[]) => void;
}

const NEW_CHILD: ChildDraft = { monthText: '', yearText: '', custody: 'full' };

const ChildrenField = ({ drafts, invalidIndex, onChange, error, ...fieldProps }: Props) => {
  const { t } = useTranslation(['profile', 'common']);
  const children = drafts ?? [];
  const hasChildren = children.length > 0;

  const handleChoice = (isYes: boolean) => {
    if (!isYes) onChange([]);
    else if (!hasChildren) onChange([NEW_CHILD]);
  };

  return (
    <View style={styles.container}>
      <ChoiceField
        {...fieldProps}
        error={invalidIndex === undefined ? error : undefined}
        options={[
          { value: true, label: t('common:yes') },
          { value: false, label: t('common:no') },
        ]}
        value={drafts && hasChildren}
        onChange={handleChoice}
      />
      {children.map((child, index) => (
        <ChildCard
          key={index}
          number={index + 1}
          child={child}
          error={index === invalidIndex ? error : undefined}
          onChange={draft =>
            onChange(children.map((other, otherIndex) => (otherIndex === index ? draft : other)))
          }
          onRemove={() => onChange(children.filter((_, otherIndex) => otherIndex !== index))}
        />
      ))}
      {hasChildren && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('children.add')}
          onPress={() => onChange([...children, NEW_CHILD])}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ container: { gap: spacing.md } });

export default ChildrenField;
