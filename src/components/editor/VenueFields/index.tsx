import { type ReactNode, useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { LocationMap } from '@/components/map/LocationMap';
import { PositionPicker } from '@/components/map/PositionPicker';
import { CardGroup } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MenuRow } from '@/components/ui/MenuRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { EventValues } from '@/hooks/editor/useEventForm';
import type { OrganizationSummary } from '@/services/generated';
import { spacing } from '@/theme';

import { OrganizationSearchSheet } from '../OrganizationSearchSheet';

/** An event's place: free text, optionally linked to an organization or pinned on the map. */
export function VenueFields({ form }: { form: UseFormReturn<EventValues> }): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, setValue } = form;
  const organization = useController({ control, name: 'organization' }).field;
  const position = useController({ control, name: 'position' }).field;
  const [openPicker, setOpenPicker] = useState<'organization' | 'position'>();

  function showPicker(picker: typeof openPicker): void {
    Keyboard.dismiss();
    setOpenPicker(picker);
  }

  function linkOrganization({ id, name }: OrganizationSummary): void {
    organization.onChange({ id, name });
    // Without a pin of its own, the event shows the organization's position.
    position.onChange(null);
    setValue('venueText', name, { shouldValidate: true });
  }

  return (
    <View style={styles.fields}>
      <FormTextField
        control={control}
        name="venueText"
        label={t('editorContent.venue.label')}
        placeholder={t('editorContent.venue.placeholder')}
      />
      <CardGroup>
        {organization.value ? (
          <Row gap={spacing.md} style={styles.linked}>
            <Icon name="business" color="primary" />
            <View style={styles.linkedText}>
              <Text weight="semibold">{organization.value.name}</Text>
              <Text variant="caption" color="textSecondary">
                {t('editorContent.venue.linked')}
              </Text>
            </View>
            <IconButton
              icon="close-circle"
              color="textSecondary"
              label={t('editorContent.venue.unlink')}
              onPress={() => organization.onChange(null)}
            />
          </Row>
        ) : (
          <MenuRow
            icon="business-outline"
            label={t('editorContent.venue.link')}
            onPress={() => showPicker('organization')}
          />
        )}
        {(!organization.value || position.value) && (
          <MenuRow
            icon="location-outline"
            label={t(`editorContent.venue.${position.value ? 'removePin' : 'addPin'}`)}
            trailingIcon={position.value ? 'close' : 'chevron-forward'}
            onPress={() => (position.value ? position.onChange(null) : showPicker('position'))}
          />
        )}
        {position.value && (
          <Touchable
            aria-label={t('editorContent.venue.movePin')}
            onPress={() => showPicker('position')}
            style={styles.map}
          >
            <LocationMap position={position.value} />
          </Touchable>
        )}
      </CardGroup>
      {openPicker === 'position' && (
        <PositionPicker
          initialPosition={position.value}
          title={getValues('venueText').trim() || t('editorContent.venue.label')}
          onConfirm={position.onChange}
          onClose={() => setOpenPicker(undefined)}
        />
      )}
      {openPicker === 'organization' && (
        <OrganizationSearchSheet
          onSelect={linkOrganization}
          onClose={() => setOpenPicker(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  linked: { paddingLeft: 14, paddingVertical: spacing.sm },
  map: { height: 132 },
  linkedText: { flex: 1 },
});
