import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../Components/Button';
import { Card } from '../../Components/Card';
import { Dialog } from '../../Components/Dialog';
import { Icon } from '../../Components/Icon';
import { Text } from '../../Components/Text';
import { TextField } from '../../Components/TextField';
import { devSettings } from '../devSettings';

const TABLE_COLORS = ['#4A2C18', '#9A6436', '#5C371D'];
const LIT_TABLE_COLORS = ['#9A6436', '#E3B277', '#9A6436'];

/** Draws a table card. Pressing it offers the demo's table codes, and a field for any other text. */
function ScannerView({ isTorchOn, onScan }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [codeText, setCodeText] = useState('');

  function scanCode(text) {
    setIsDialogOpen(false);
    onScan(text);
  }

  return (
    <LinearGradient colors={isTorchOn ? LIT_TABLE_COLORS : TABLE_COLORS} style={styles.table}>
      <Card onPress={() => setIsDialogOpen(true)} style={styles.tableCard}>
        <Icon name="qrcode" size={104} />
        <Text variant="label" color="primaryText">
          Simulate a scan
        </Text>
      </Card>
      <Dialog title="Choose a code" isOpen={isDialogOpen} onClose={() => setIsDialogOpen(false)}>
        <ScrollView style={styles.tableList} contentContainerStyle={styles.tableButtons}>
          {devSettings.demoTables.map(({ restaurantName, label, url }) => (
            <Button
              key={url}
              isCompact
              variant="tonal"
              label={`${restaurantName} · ${label}`}
              onPress={() => scanCode(url)}
            />
          ))}
        </ScrollView>
        <TextField
          label="Code text"
          value={codeText}
          onChangeText={setCodeText}
          onSubmitEditing={() => scanCode(codeText)}
        />
        <Button label="Scan this text" onPress={() => scanCode(codeText)} />
      </Dialog>
    </LinearGradient>
  );
}

/** No camera is opened, but blocking it in the browser's site settings shows the refused state. */
async function hasPermission() {
  const { state } = await navigator.permissions.query({ name: 'camera' });
  return state !== 'denied';
}

export const camera = { hasPermission, requestPermission: hasPermission, ScannerView };

const styles = StyleSheet.create({
  table: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  tableCard: { alignItems: 'center', gap: 0, transform: [{ rotate: '-4deg' }] },
  tableList: { maxHeight: 160 },
  tableButtons: { gap: 8 },
});
