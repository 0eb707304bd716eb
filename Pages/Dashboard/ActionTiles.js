import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { IconTile } from '../../Components/IconTile';
import { Row } from '../../Components/Row';
import { Text } from '../../Components/Text';
import { Touchable } from '../../Components/Touchable';
import { useStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';

const TILES = [
  { name: 'profile', route: 'RestaurantEditor', icon: 'pencil-outline', tone: 'primary' },
  { name: 'menu', route: 'MenuEditor', icon: 'book-open-variant', tone: 'warning' },
  { name: 'questions', route: 'QuestionnaireEditor', icon: 'format-list-checks', tone: 'info' },
  { name: 'tables', route: 'Tables', icon: 'qrcode', tone: 'neutral' },
  { name: 'feedback', route: 'Feedback', icon: 'message-star-outline', tone: 'success' },
];

export function ActionTiles({ restaurant }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();

  return (
    <Row gap="xs" wrap>
      {TILES.map(({ name, route, icon, tone }) => {
        const label = t(`dashboard.tiles.${name}`);
        return (
          <Touchable
            key={name}
            aria-label={`${label}: ${restaurant.name}`}
            onPress={() => navigation.navigate(route, { restaurantId: restaurant.id })}
            style={styles.tile}
          >
            <IconTile icon={icon} tone={tone} />
            <Text variant="caption" weight="medium">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({ tile: { flexGrow: 1, alignItems: 'center', gap: spacing.xs } });
