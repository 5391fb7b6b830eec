import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { LocationMap } from '@/components/map/LocationMap';
import { PositionPicker } from '@/components/map/PositionPicker';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { Touchable } from '@/components/ui/Touchable';
import { selectCity } from '@/store/city';
import { useAppSelector } from '@/store/hooks';
import { containsPosition, type Coordinates } from '@/utils/region';

interface Props {
  value: Coordinates | null;
  address: string;
  /** The geocoder found the street but not the house. */
  isStreetLevel: boolean;
  error: string | undefined;
  onChange: (position: Coordinates) => void;
}

export function PositionField({
  value,
  address,
  isStreetLevel,
  error,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { bounds } = useAppSelector(selectCity);
  const [isPicking, setIsPicking] = useState(false);
  const label = t('editorDirectory.position.title');

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  return (
    <Field label={label} error={error}>
      <Card>
        {value && (
          <Touchable aria-label={label} onPress={openPicker}>
            <View style={styles.map}>
              <LocationMap position={value} />
            </View>
          </Touchable>
        )}
        <MenuRow
          icon={value ? 'move-outline' : 'map-outline'}
          label={t(`editorDirectory.position.${value ? 'move' : 'choose'}`)}
          onPress={openPicker}
        />
      </Card>
      {value && isStreetLevel && (
        <Notice
          tone="warning"
          icon="trail-sign-outline"
          text={t('editorDirectory.position.streetNotice')}
        />
      )}
      {value && !containsPosition(bounds, value) && (
        <Notice
          tone="warning"
          icon="warning-outline"
          text={t('editorDirectory.position.outsideCity')}
        />
      )}
      {isPicking && (
        <PositionPicker
          initialPosition={value}
          title={address.trim() || label}
          onConfirm={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ map: { height: 132 } });
