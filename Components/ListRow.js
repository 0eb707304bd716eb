import { StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

const CHEVRON = <Icon name="chevron-right" color="textSecondary" />;

/** A card with an icon tile and a title. `trailing` replaces the chevron; `null` removes it. */
export function ListRow({ icon, tone, title, subtitle, trailing = CHEVRON, style, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <Card style={[styles.row, style]} {...props}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="rowTitle">{title}</Text>
        {subtitle ? (
          <Text variant="bodySmall" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Card>
  );
}

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: spacing.md,
      borderRadius: radii.md,
    },
    texts: { flex: 1 },
  });
