import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import { screenContentStyle } from '../../components/common/ScreenFrame';
import ScreenTitle from '../../components/common/ScreenTitle';
import TextField from '../../components/common/TextField';
import HumanHelpLink from '../../components/sheets/HumanHelpLink';
import SheetSection from '../../components/sheets/SheetSection';
import { groupSheets } from '../../domain/sheets/groupSheets';
import { useSheetSearch } from '../../hooks/sheets/useSheetSearch';
import { useRelease } from '../../stores/contentStore';
import { spacing } from '../../styles/tokens';

const SheetListScreen = () => {
  const { t } = useTranslation('sheets');
  const { sheets } = useRelease();
  const groups = useMemo(() => groupSheets(sheets), [sheets]);
  const [query, setQuery] = useState('');
  const resultIds = useSheetSearch(useDeferredValue(query));

  const header = (
    <View style={styles.header}>
      <ScreenTitle title={t('list.title')} subtitle={t('list.subtitle')} />
      <TextField
        label={t('list.searchLabel')}
        placeholder={t('list.searchExample')}
        returnKeyType="search"
        clearButtonMode="while-editing"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
    </View>
  );

  const results = resultIds?.length ? (
    <SheetSection title={t('list.results', { count: resultIds.length })} sheetIds={resultIds} />
  ) : (
    <EmptyState illustration="search" title={t('list.empty')} message={t('list.emptyAdvice')}>
      <HumanHelpLink />
    </EmptyState>
  );

  return (
    <Screen isScrollable={false}>
      <FlatList
        data={resultIds === null ? groups : []}
        keyExtractor={({ category }) => category}
        renderItem={({ item }) => (
          <SheetSection title={t(`categories.${item.category}`)} sheetIds={item.sheetIds} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={results}
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={screenContentStyle}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ header: { gap: spacing.xl } });

export default SheetListScreen;
