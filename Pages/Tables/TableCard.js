import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Row } from '../../Components/Row';
import { StarPattern } from '../../Components/StarPattern';
import { Text } from '../../Components/Text';
import LogoImage from '../../assets/logo.svg';
import { lightTheme } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import { CARD_CAPTION_LINES, isLongLabel, isLongName } from '../../utils/tableCard';

export const CARD_WIDTH = 272;
const CODE_SIZE = 176;
const { colors, radii, shadows, spacing } = lightTheme;

/** A table's card as it is printed. It is light in both themes, so that it scans from the screen. */
export function TableCard({ restaurantName, table }) {
  const { t } = useTranslation();

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <StarPattern />
        <Text
          variant={isLongName(restaurantName) ? 'label' : 'heading'}
          weight="bold"
          color="onPrimary"
          align="center"
        >
          {restaurantName}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('tables.codeLabel', { label: table.label })}
        style={styles.code}
      >
        <QRCode value={table.url} size={CODE_SIZE} />
      </View>
      <Text
        variant={isLongLabel(table.label) ? 'heading' : 'display'}
        align="center"
        style={styles.label}
      >
        {table.label}
      </Text>
      <Text variant="caption" align="center" allowFontScaling={false} style={styles.caption}>
        {CARD_CAPTION_LINES.join('\n')}
      </Text>
      <Row gap="xs" justify="center">
        <LogoImage aria-hidden width={22} height={22} color={colors.primary} />
        <Text variant="label" weight="bold" style={styles.brand}>
          Piyola
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.floating,
    width: CARD_WIDTH,
    paddingBottom: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  header: {
    padding: spacing.lg,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    overflow: 'hidden',
    backgroundColor: colors.primary,
  },
  code: { alignSelf: 'center', marginTop: spacing.lg + spacing.xs, marginBottom: spacing.md },
  label: { paddingHorizontal: spacing.md, color: colors.textPrimary },
  caption: { marginTop: spacing.xs, marginBottom: spacing.md, color: colors.textSecondary },
  brand: { color: colors.primary },
});
