import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/states/QueryView';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Icon } from '@/components/ui/Icon';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonLines } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useTagSearch } from '@/hooks/editorDirectory/useTagSearch';
import { useWrite } from '@/hooks/useWrite';
import { type EditorTag, useMergeTagMutation } from '@/services/generated';

import { SheetRow } from '../SheetRow';

interface Props {
  tag: EditorTag;
  onClose: () => void;
}

/** Asks which tag replaces `tag`, and then for a confirmation. */
export function TagMergeSheet({ tag, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const [mergeTag] = useMergeTagMutation();
  const [searchText, setSearchText] = useState('');
  const [target, setTarget] = useState<EditorTag>();
  const query = useTagSearch(searchText);

  function renderTargets(tags: EditorTag[]): ReactNode {
    if (tags.length === 0)
      return <Text color="textSecondary">{t('editorDirectory.tags.mergeNone')}</Text>;
    return tags.map((other) => (
      <SheetRow
        key={other.id}
        leading={<Icon name="pricetag-outline" color="primary" />}
        label={other.label}
        description={t('editorDirectory.organizationCount', { count: other.usageCount })}
        onPress={() => setTarget(other)}
      />
    ));
  }

  if (target) {
    return (
      <ConfirmSheet
        isOpen
        title={t('editorDirectory.tags.mergeConfirmTitle')}
        text={t('editorDirectory.tags.mergeText', { source: tag.label, target: target.label })}
        confirmLabel={t('editorDirectory.tags.mergeConfirm')}
        onConfirm={() =>
          runWrite(() => mergeTag({ id: tag.id, tagMerge: { targetId: target.id } }).unwrap(), {
            successMessage: t('editorDirectory.tags.merged'),
          })
        }
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      isOpen
      title={t('editorDirectory.tags.mergeTitle', { label: tag.label })}
      onClose={onClose}
    >
      <SearchField
        placeholder={t('editorDirectory.tags.mergeSearch')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryView query={query} skeleton={<SkeletonLines />}>
        {({ items }) => <View>{renderTargets(items.filter(({ id }) => id !== tag.id))}</View>}
      </QueryView>
    </Sheet>
  );
}
