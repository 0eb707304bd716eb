import { StyleSheet, View } from 'react-native';
import { Badge } from '../../Components/Badge';
import { Card } from '../../Components/Card';
import { Row } from '../../Components/Row';
import { Text } from '../../Components/Text';
import { useStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';
import { formatInteger, formatPrice, formatWeight, joinDetails } from '../../utils/format';
import { describeRowError } from '../../utils/importPreview';

/** By the row types of `buildPreviewRows`. */
const ROW_COMPONENTS = {
  errorTitle: ErrorTitle,
  error: InvalidRow,
  sectionTitle: SectionTitle,
  item: ChangedItem,
};

export function renderPreviewRow({ item: { type, ...props } }) {
  const RowComponent = ROW_COMPONENTS[type];
  return <RowComponent {...props} />;
}

function ErrorTitle() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading">
        {t('menuImport.invalidRows.title')}
      </Text>
      <Text variant="bodySmall" color="textSecondary">
        {t('menuImport.invalidRows.hint')}
      </Text>
    </View>
  );
}

function InvalidRow({ rowError }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { sheet, row, field, value } = rowError;
  return (
    <Card accessible style={[styles.card, styles.invalidCard]}>
      <Text variant="bodySmall" color="textSecondary">
        {joinDetails(sheet, t('menuImport.row', { row }), t(`menuEditor.fields.${field}`))}
      </Text>
      {value ? (
        <Text variant="rowTitle" numberOfLines={2}>
          {value}
        </Text>
      ) : null}
      <Text variant="bodySmall" weight="medium" color="primaryText">
        {describeRowError(t, rowError)}
      </Text>
    </Card>
  );
}

function SectionTitle({ section }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Row wrap style={styles.heading}>
      <Text role="heading" variant="heading" style={styles.title}>
        {section.title}
      </Text>
      {section.isNew && <Badge tone="success" label={t('menuEditor.section.new')} />}
    </Row>
  );
}

function ChangedItem({ item }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { action, name, priceUzs, previousPriceUzs } = item;
  const hasNewPrice = action === 'update' && previousPriceUzs !== priceUzs;
  const price = formatPrice(t, priceUzs);
  const priceChange = hasNewPrice ? `${formatInteger(previousPriceUzs)} → ${price}` : price;

  return (
    <Card accessible style={[styles.card, styles.itemCard]}>
      <View style={styles.itemTexts}>
        <Text variant="rowTitle" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {joinDetails(priceChange, formatWeight(t, item))}
        </Text>
      </View>
      <Badge
        tone={action === 'add' ? 'success' : 'info'}
        label={t(`menuImport.actions.${action}`)}
      />
    </Card>
  );
}

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
    title: { flexShrink: 1 },
    card: { marginBottom: spacing.sm, padding: spacing.md, borderRadius: radii.md },
    invalidCard: { gap: spacing.xs / 2 },
    itemCard: { flexDirection: 'row', alignItems: 'center' },
    itemTexts: { flex: 1 },
  });
