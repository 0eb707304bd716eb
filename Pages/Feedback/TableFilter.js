import { StyleSheet } from 'react-native';
import { Chip } from '../../Components/Chip';
import { RecyclingList } from '../../Components/RecyclingList';
import { useStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';

/** A chip per table. A `selectedId` of `null` means all tables. */
export function TableFilter({ tables, selectedId, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <RecyclingList
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      data={[{ id: null, label: t('feedback.allTables') }, ...tables]}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item: { id, label } }) => (
        <Chip
          label={label}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
          style={styles.chip}
        />
      )}
      contentContainerStyle={styles.content}
    />
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    content: { paddingHorizontal: spacing.md },
    chip: { marginHorizontal: spacing.xs },
  });
