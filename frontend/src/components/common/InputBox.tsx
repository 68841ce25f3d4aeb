import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useEffect, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '../../styles/theme';
import { radius, spacing, typography } from '../../styles/tokens';
import AppText from './AppText';

export interface InputBoxProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  /** A unit, such as « € par mois ». */
  suffix?: string;
  isInvalid?: boolean;
}

/**
 * The outlined text box. UI Kitten's Input is not used: it wraps the box in a touchable, which
 * screen readers announce in its stead.
 */
const InputBox = ({
  suffix,
  isInvalid,
  style,
  value,
  onChangeText,
  ...inputProps
}: InputBoxProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A bottom sheet only rises above the keyboard once it knows the focused input.
  const sheetKeyboard = useBottomSheetInternal(true)?.animatedKeyboardState;

  // A sheet's portal delivers `value` one commit late. Meanwhile a phone would restore the previous
  // text, which moves the caret and drops keystrokes, so the typed text is kept for that commit.
  const [typedText, setTypedText] = useState<string | null>(null);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- batched with the portal's update
  useEffect(() => setTypedText(null), [typedText]);

  const handleChangeText = (text: string) => {
    if (sheetKeyboard) setTypedText(text);
    onChangeText?.(text);
  };
  const handleFocus: TextInputProps['onFocus'] = ({ nativeEvent: { target } }) => {
    setIsFocused(true);
    sheetKeyboard?.set(state => ({ ...state, target }));
  };
  const handleBlur: TextInputProps['onBlur'] = ({ nativeEvent: { target } }) => {
    setIsFocused(false);
    sheetKeyboard?.set(state =>
      state.target === target ? { ...state, target: undefined } : state
    );
  };

  const restingBorderColor = isFocused ? colors.link : colors.controlBorder;
  const borderColor = isInvalid ? colors.danger : restingBorderColor;

  return (
    <View style={[styles.box, { borderColor, backgroundColor: colors.surface }]}>
      <TextInput
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.progress}
        // The number pads of iOS have no return key.
        inputAccessoryViewButtonLabel={t('actions.done')}
        {...inputProps}
        value={typedText ?? value}
        onChangeText={handleChangeText}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.textPrimary },
          style,
        ]}
      />
      {suffix !== undefined && (
        <AppText color="textSecondary" style={styles.suffix}>
          {suffix}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderRadius: radius.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 53,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { textAlignVertical: 'top', lineHeight: typography.body.lineHeight },
  suffix: { paddingRight: spacing.lg, maxWidth: '55%' },
});

export default InputBox;
