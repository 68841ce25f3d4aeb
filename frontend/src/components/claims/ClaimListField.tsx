import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCents } from '../../domain/claims/cents';
import {
  findInvalidField,
  type ListField,
  MAX_LIST_LENGTH,
  type RawInputs,
} from '../../domain/claims/InputReader';
import { parseCents } from '../../domain/claims/inputValues';
import { spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Card from '../common/Card';
import ConfirmSheet from '../common/ConfirmSheet';
import IconButton from '../common/IconButton';
import RowGroup from '../common/RowGroup';
import SummaryRow from '../common/SummaryRow';

type Item = ListField['items'][number];

interface Props {
  field: ListField;
  error?: string;
  areErrorsShown: boolean;
  onChange: (items: RawInputs[]) => void;
  renderItemFields: (props: Item & { onChange: (inputs: RawInputs) => void }) => ReactNode;
}

/** A list of fees or contracts. One item is expanded at a time, with any that shows an error. */
const ClaimListField = ({ field, error, areErrorsShown, onChange, renderItemFields }: Props) => {
  const { t } = useTranslation(['claims', 'common']);
  const { name, items } = field;
  const [expandedIndex, setExpandedIndex] = useState(() =>
    items.findIndex(item => findInvalidField(item.fields))
  );
  const [removedIndex, setRemovedIndex] = useState<number | null>(null);
  const values = items.map(item => item.inputs);

  const changeItems = (newValues: RawInputs[], newExpandedIndex: number) => {
    setExpandedIndex(newExpandedIndex);
    onChange(newValues);
  };

  /** The item's first choice, date and amount. */
  const summarizeItem = ({ fields, inputs }: Item): string | null => {
    if (findInvalidField(fields)) return null;
    const [choice, date, amount] = ['choice', 'date', 'amount'].map(kind =>
      fields.find(itemField => itemField.kind === kind)
    );
    const option =
      choice?.kind === 'choice' && choice.options?.find(value => value === inputs[choice.name]);
    const cents = parseCents(amount && inputs[amount.name]);
    const count = fields.some(itemField => itemField.kind === 'count') && inputs.count;
    const total = [count, cents.isValid && formatCents(cents.value)]
      .filter(Boolean)
      .join('\u00a0×\u00a0');
    return [option && t(`options.${option}`), date && inputs[date.name], total]
      .filter(Boolean)
      .join(' · ');
  };

  const removeItem = (index: number) => {
    setRemovedIndex(null);
    changeItems(
      values.filter((_, otherIndex) => otherIndex !== index),
      -1
    );
  };

  const renderItem = (item: Item, index: number) => {
    const title = t(`lists.${name}.item`, { number: index + 1 });
    if (index !== expandedIndex && !(areErrorsShown && findInvalidField(item.fields))) {
      return (
        <RowGroup key={index}>
          <SummaryRow
            label={title}
            value={summarizeItem(item)}
            onPress={() => setExpandedIndex(index)}
          />
        </RowGroup>
      );
    }

    const changeItem = (inputs: RawInputs) =>
      changeItems(
        values.map((value, otherIndex) => (otherIndex === index ? inputs : value)),
        index
      );
    const isEmpty = Object.keys(item.inputs).length === 0;
    // An optional list is nested in an item, which already is a card.
    const Container = field.isOptional ? View : Card;

    return (
      <Container key={index}>
        <View style={styles.header}>
          <AppText variant="heading" style={styles.title}>
            {title}
          </AppText>
          {(field.isOptional || items.length > 1) && (
            <IconButton
              icon="trash-2"
              color="danger"
              label={t(`lists.${name}.remove`, { number: index + 1 })}
              onPress={() => (isEmpty ? removeItem(index) : setRemovedIndex(index))}
            />
          )}
        </View>
        {renderItemFields({ ...item, onChange: changeItem })}
      </Container>
    );
  };

  return (
    <View style={styles.list}>
      {items.map(renderItem)}
      {error !== undefined && <Banner tone="danger" message={error} />}
      {items.length < MAX_LIST_LENGTH && (
        <Button
          variant={field.isOptional ? 'tertiary' : 'secondary'}
          icon="plus"
          label={t(`lists.${name}.add`)}
          onPress={() => changeItems([...values, {}], values.length)}
        />
      )}
      {removedIndex !== null && (
        <ConfirmSheet
          title={t('confirm.remove.title')}
          message={t('confirm.remove.message')}
          confirmLabel={t('common:actions.delete')}
          onConfirm={() => removeItem(removedIndex)}
          onClose={() => setRemovedIndex(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});

export default ClaimListField;
