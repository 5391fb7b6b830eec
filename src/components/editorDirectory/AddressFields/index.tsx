import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import type { OrganizationValues } from '@/hooks/editorDirectory/useOrganizationForm';
import type { GeocodeCandidate } from '@/services/generated';
import { spacing } from '@/theme';
import type { Coordinates } from '@/utils/region';

import { AddressSuggestions } from '../AddressSuggestions';
import { PositionField } from '../PositionField';

/** The address with its suggestions, and the pin that a suggestion or the editor places. */
export function AddressFields({ control }: { control: Control<OrganizationValues> }): ReactNode {
  const { t } = useTranslation();
  const { field: address, fieldState: addressState } = useController({ control, name: 'address' });
  const { field: position, fieldState } = useController({ control, name: 'position' });
  const [isAddressEdited, setIsAddressEdited] = useState(false);
  const [isStreetLevel, setIsStreetLevel] = useState(false);

  function placePin({ lat, lng }: Coordinates, precision?: GeocodeCandidate['precision']): void {
    position.onChange({ lat, lng });
    setIsStreetLevel(precision === 'street');
    setIsAddressEdited(false);
  }

  function selectCandidate(candidate: GeocodeCandidate): void {
    Keyboard.dismiss();
    // A street's label would erase the house number that the editor typed.
    if (candidate.precision === 'house' || !/\d/.test(address.value))
      address.onChange(candidate.label);
    placePin(candidate, candidate.precision);
  }

  return (
    <>
      <View style={styles.address}>
        <TextField
          ref={address.ref}
          label={t('editorDirectory.organizations.address')}
          placeholder={t('editorDirectory.organizations.addressPlaceholder')}
          autoCorrect={false}
          value={address.value}
          error={addressState.error?.message}
          onBlur={address.onBlur}
          onChangeText={(text) => {
            address.onChange(text);
            setIsAddressEdited(true);
          }}
        />
        {(isAddressEdited || !position.value) && (
          <AddressSuggestions address={address.value} onSelect={selectCandidate} />
        )}
      </View>
      <PositionField
        value={position.value}
        address={address.value}
        isStreetLevel={isStreetLevel}
        error={fieldState.error?.message}
        onChange={placePin}
      />
    </>
  );
}

const styles = StyleSheet.create({ address: { gap: spacing.sm } });
