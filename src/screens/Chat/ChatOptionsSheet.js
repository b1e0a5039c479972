import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import { useSetThreadBlockedMutation } from '../../api/threads';
import { BottomSheet, Button, Column, Divider, ListItem, Notice, Text } from '../../components/ui';

export function ChatOptionsSheet({ thread, onClose }) {
  const { t } = useTranslation('chats');
  const navigation = useNavigation();
  const [setThreadBlocked, { error, isLoading }] = useSetThreadBlockedMutation();
  const [isConfirmingBlock, setIsConfirmingBlock] = useState(false);
  const { counterpart, hasBlocked } = thread;
  const errorNotice = error && <Notice tone="danger" message={getErrorMessage(error, t)} />;

  async function saveBlock(isBlocked) {
    const result = await setThreadBlocked({ threadId: thread.id, isBlocked });
    if (!result.error) onClose();
  }

  function openScreen(name, params) {
    onClose();
    navigation.navigate(name, params);
  }

  if (isConfirmingBlock) {
    return (
      <BottomSheet title={t('block.title', { name: counterpart.displayName })} onClose={onClose}>
        <Text color="foregroundMuted">{t('block.message')}</Text>
        {errorNotice}
        <Button
          variant="danger"
          title={t('block.confirm')}
          isLoading={isLoading}
          onPress={() => saveBlock(true)}
        />
        <Button variant="text" title={t('common:actions.cancel')} onPress={onClose} />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet title={t('options.title')} onClose={onClose}>
      {errorNotice}
      <Column gap="none">
        {Boolean(counterpart.kind) && (
          <>
            <ListItem
              icon="person-outline"
              title={t('options.viewProfile')}
              onPress={() => openScreen('ProfessionalDetail', { professionalId: counterpart.id })}
            />
            <Divider />
            <ListItem
              icon="folder-open-outline"
              title={t('documents:title')}
              onPress={() => openScreen('Documents')}
            />
            <Divider />
          </>
        )}
        <ListItem
          icon="ban-outline"
          tone="danger"
          title={t(hasBlocked ? 'block.undo' : 'block.action')}
          titleColor="danger"
          trailing={null}
          disabled={isLoading}
          onPress={() => (hasBlocked ? saveBlock(false) : setIsConfirmingBlock(true))}
        />
      </Column>
    </BottomSheet>
  );
}
