// The list rows that together draw one section as a card.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../Components/Button';
import { IconButton } from '../../Components/IconButton';
import { SortableList } from '../../Components/SortableList';
import { Text } from '../../Components/Text';
import { useStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';
import { EditableItemRow } from './EditableItemRow';

/** By the row types of `buildEditorRows`. */
export const ROW_COMPONENTS = {
  header: memo(SectionHeader),
  sortableItems: memo(SortableItems),
  item: memo(RecycledItem),
  footer: memo(SectionFooter),
};

function SectionHeader({ section, commands }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.cardPart, styles.header]}>
      <IconButton
        icon="drag-vertical"
        color="outline"
        label={t('menuEditor.order.sections')}
        onPress={() => commands.openOrderScreen()}
        onLongPress={() => commands.openOrderScreen()}
      />
      <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
        {section.title}
      </Text>
      <IconButton
        icon="dots-horizontal"
        color="textSecondary"
        label={t('menuEditor.section.actions', { name: section.title })}
        onPress={() => commands.openSectionSheet(section)}
      />
    </View>
  );
}

function SortableItems({ section, commands, listRef }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.cardPart}>
      <SortableList
        // A recycled list would animate from the positions of another section's items.
        key={section.id}
        entries={section.items}
        scrollableRef={listRef}
        getEntryName={(item) => item.name}
        onMove={(item, toIndex) => commands.moveItem(item.id, section.id, toIndex)}
        onHandlePress={(item) => commands.openItemSheet(section.id, item)}
        renderEntry={(item, handle) => (
          <EditableItemRow sectionId={section.id} item={item} handle={handle} commands={commands} />
        )}
      />
    </View>
  );
}

function RecycledItem({ section, item, commands }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const handle = (
    <IconButton
      icon="dots-vertical"
      color="outline"
      label={t('common.move.handle', { name: item.name })}
      onPress={() => commands.openItemSheet(section.id, item)}
    />
  );
  return (
    <View style={styles.cardPart}>
      <EditableItemRow sectionId={section.id} item={item} handle={handle} commands={commands} />
    </View>
  );
}

function SectionFooter({ section, commands }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.cardPart, styles.footer]}>
      <Button
        variant="text"
        icon="plus"
        label={t('menuEditor.item.add')}
        aria-label={`${t('menuEditor.item.add')}: ${section.title}`}
        onPress={() => commands.openItemForm(section.id)}
        style={styles.addButton}
      />
    </View>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    cardPart: {
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: spacing.xs,
      paddingRight: spacing.xs,
      borderTopWidth: 1,
      borderTopLeftRadius: radii.lg,
      borderTopRightRadius: radii.lg,
    },
    title: { flex: 1, paddingVertical: spacing.xs },
    footer: {
      marginBottom: spacing.md,
      borderTopWidth: 1,
      borderBottomWidth: 1,
      borderBottomLeftRadius: radii.lg,
      borderBottomRightRadius: radii.lg,
    },
    addButton: {
      minHeight: sizes.field,
      justifyContent: 'flex-start',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
    },
  });
