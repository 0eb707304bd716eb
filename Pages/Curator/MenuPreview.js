import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../Components/EmptyState';
import { MenuItemRow } from '../../Components/MenuItemRow';
import { RecyclingList } from '../../Components/RecyclingList';
import { Text } from '../../Components/Text';
import { useStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';
import { buildMenuRows } from '../../utils/menuRows';

/** The whole menu, with no description shortened. */
export function MenuPreview({ menu }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const rows = useMemo(() => buildMenuRows(menu), [menu]);

  if (rows.length === 0) return <EmptyState title={t('curator.preview.noMenu')} />;

  const renderRow = ({ item: row }) =>
    row.type === 'title' ? (
      <Text role="heading" variant="heading" style={styles.title}>
        {row.section.title}
      </Text>
    ) : (
      <MenuItemRow item={row.item} />
    );

  return (
    <RecyclingList
      data={rows}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      contentContainerStyle={styles.list}
    />
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
    title: { paddingTop: spacing.lg },
  });
