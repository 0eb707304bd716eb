import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Card } from '../../Components/Card';
import { FieldError } from '../../Components/FieldError';
import { Icon } from '../../Components/Icon';
import { Row } from '../../Components/Row';
import { StarInput } from '../../Components/StarInput';
import { Text } from '../../Components/Text';
import { Touchable } from '../../Components/Touchable';
import { useStyles } from '../../context/ThemeContext';
import { useTableStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';

/** The restaurant's name, the attached table and the overall stars. */
export function OverallRatingCard({ control, draft, starsController }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const forgetTable = useTableStore((tables) => tables.forgetTable);
  const { value: tableToken, onChange: setTableToken } = useController({
    control,
    name: 'tableToken',
  }).field;
  const { value: stars, onChange: setStars } = starsController.field;
  const { error } = starsController.fieldState;

  function removeTable() {
    setTableToken(null);
    forgetTable(draft.restaurantId);
  }

  return (
    <Card style={styles.card}>
      <Row justify="center" wrap>
        <Text variant="rowTitle" align="center" style={styles.name}>
          {draft.restaurantName}
        </Text>
        {tableToken && (
          <Touchable
            aria-label={t('rate.removeTable')}
            onPress={removeTable}
            style={styles.tableButton}
          >
            <Row gap="xs" style={styles.tableBadge}>
              <Text variant="caption" weight="semiBold" color="primaryText">
                {t('rate.tableAttached')}
              </Text>
              <Icon name="close" size={14} color="primaryText" />
            </Row>
          </Touchable>
        )}
      </Row>
      <StarInput label={t('rate.overallRating')} size={48} value={stars} onChange={setStars} />
      {error ? (
        <FieldError message={error.message} />
      ) : (
        <Text variant={stars ? 'rowTitle' : 'body'} color="textSecondary" align="center">
          {t(stars ? `rate.starLabels.${stars}` : 'rate.starsHint')}
        </Text>
      )}
    </Card>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    card: { alignItems: 'center', gap: spacing.sm },
    name: { flexShrink: 1 },
    tableButton: {
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      marginVertical: -spacing.sm,
    },
    tableBadge: {
      paddingHorizontal: spacing.sm + 2,
      paddingVertical: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.primaryContainer,
    },
  });
