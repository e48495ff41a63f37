import { countriesLike, countryOf } from '@aliquot/core/countries';
import { useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { Column, Field, FieldFrame, Icon, MenuRow, Sheet, Text, Touch } from '../kit';

function CountrySheet({ title, nameOf, chosen, onPick, onClose }) {
  const [typed, setTyped] = useState('');
  const { height } = useWindowDimensions();
  const found = countriesLike(typed);
  return (
    <Sheet title={title} onClose={onClose}>
      <Field label="Search countries" value={typed} onChangeText={setTyped} autoCorrect={false} />
      {/* The sheet keeps its height, so that the search field stays still while the list shrinks. */}
      <Column style={{ minHeight: height * 0.75 }}>
        {found.map((country) => (
          <MenuRow
            key={country.code}
            label={nameOf(country)}
            color="ink"
            after={country.code === chosen && <Icon name="checkmark" />}
            onPress={() => onPick(country.code)}
          />
        ))}
        {found.length === 0 && <Text color="grey">No country matches. Try its English name.</Text>}
      </Column>
    </Sheet>
  );
}

/** Picks the `country` of a formik `form`. */
export function CountryField({ form, label, withCallingCode }) {
  const [isOpen, setOpen] = useState(false);
  const country = form.values.country ? countryOf(form.values.country) : null;
  const nameOf = ({ name, callingCode }) =>
    withCallingCode && callingCode ? `${name} (${callingCode})` : name;
  const shown = country ? nameOf(country) : 'Choose';

  function open() {
    Keyboard.dismiss();
    setOpen(true);
  }
  function pick(code) {
    form.setFieldValue('country', code);
    setOpen(false);
  }

  return (
    <>
      <FieldFrame label={label} error={form.touched.country && form.errors.country}>
        <Touch aria-label={`${label}: ${shown}`} onPress={open} style={styles.value}>
          <Text
            variant="heading"
            weight={600}
            color={country ? 'ink' : 'grey'}
            numberOfLines={1}
            grow
          >
            {shown}
          </Text>
          <Icon name="chevron-down" color="grey" />
        </Touch>
      </FieldFrame>
      {isOpen && (
        <CountrySheet
          title={label}
          nameOf={nameOf}
          chosen={country?.code}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 49,
    paddingHorizontal: 12,
  },
});
