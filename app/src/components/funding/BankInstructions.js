import { setStringAsync } from 'expo-clipboard';
import { StyleSheet } from 'react-native';
import { Column, IconButton, Row, Text, showToast } from '../kit';
import { MenuGroup } from '../me/MenuGroup';

async function copy(label, value) {
  if (await setStringAsync(value)) showToast(`${label} copied`);
}

/** What a customer gives their bank, each part ready to paste into its app. */
export function BankInstructions({ reference, beneficiary, bankName, accountNumber, swiftCode }) {
  const parts = {
    Reference: reference,
    Payee: beneficiary,
    Bank: bankName,
    'Account number': accountNumber,
    'SWIFT code': swiftCode,
  };
  return (
    <MenuGroup>
      {Object.entries(parts).map(([label, value]) => (
        <Row key={label} style={styles.part}>
          <Column grow>
            <Text variant="caption">{label}</Text>
            <Text variant="strong" selectable>
              {value}
            </Text>
          </Column>
          <IconButton
            icon="copy-outline"
            label={`Copy ${label}`}
            onPress={() => copy(label, value)}
          />
        </Row>
      ))}
    </MenuGroup>
  );
}

const styles = StyleSheet.create({ part: { marginRight: -8, paddingVertical: 5 } });
