import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStyles, useTheme } from '../context/ThemeContext';
import { useTranslation } from '../hooks/useTranslation';
import { FieldError } from './FieldError';
import { Text } from './Text';

/**
 * A labelled TextInput with its `hint` or `errorMessage` below. `leading` and `trailing` sit inside
 * the box. With `isLabelHidden`, only screen readers get the label.
 */
export function TextField({
  label,
  isLabelHidden = false,
  isOptional = false,
  hint,
  errorMessage,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="label">
          {label}
          {isOptional && (
            <Text variant="bodySmall" color="textSecondary">{` (${t('common.optional')})`}</Text>
          )}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, errorMessage && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primaryText}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={errorMessage} />
      {hint && !errorMessage ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const createStyles = ({ colors, radii, sizes, spacing, typography }) =>
  StyleSheet.create({
    field: { gap: spacing.xs + 2 },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.textSecondary },
    invalid: { borderColor: colors.primaryText },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.field - 2,
      paddingHorizontal: spacing.md,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      color: colors.textPrimary,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
  });
