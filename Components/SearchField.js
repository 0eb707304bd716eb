import { StyleSheet } from 'react-native';
import limits from '../constants/limits.json';
import { useStyles } from '../context/ThemeContext';
import { useTranslation } from '../hooks/useTranslation';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

export function SearchField({ label, value, onChangeText, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <TextField
      role="searchbox"
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={limits.searchTextMaxLength}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" color="textSecondary" style={styles.icon} />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            size={20}
            color="textSecondary"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({ icon: { marginLeft: spacing.md, marginRight: -spacing.xs } });
