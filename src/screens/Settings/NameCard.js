import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import {
  Avatar,
  Badge,
  BottomSheet,
  Button,
  Card,
  Column,
  Icon,
  Row,
  Text,
  TextField,
} from '../../components/ui';
import { MAX_DISPLAY_NAME_LENGTH } from '../../constants/profile';
import { findDisplayNameProblem } from '../../lib/profile';
import { useProfileEditor } from './useProfileEditor';

function NameSheet({ user, onClose }) {
  const { t } = useTranslation('settings');
  const { saveProfile, isSaving } = useProfileEditor();
  const [displayName, setDisplayName] = useState(user.displayName);
  const [errorMessage, setErrorMessage] = useState();

  function changeName(text) {
    setDisplayName(text);
    setErrorMessage(undefined);
  }

  async function saveName() {
    const problem = findDisplayNameProblem(displayName);
    if (problem) {
      setErrorMessage(
        t(`onboarding:displayName.${problem}`, { maxLength: MAX_DISPLAY_NAME_LENGTH }),
      );
      return;
    }
    const { error } = await saveProfile({ displayName });
    if (error) setErrorMessage(error.fieldErrors?.displayName ?? getErrorMessage(error, t));
    else onClose();
  }

  return (
    <BottomSheet
      title={t('name.title')}
      hasUnsavedChanges={displayName !== user.displayName}
      onClose={onClose}
      footer={<Button title={t('common:actions.save')} isLoading={isSaving} onPress={saveName} />}
    >
      <TextField
        autoFocus
        label={t('onboarding:displayName.label')}
        hint={t(`name.hint.${user.role}`)}
        value={displayName}
        error={errorMessage}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onChangeText={changeName}
        onSubmitEditing={saveName}
      />
    </BottomSheet>
  );
}

export function NameCard({ user }) {
  const { t } = useTranslation('settings');
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Card
        aria-label={t('name.cardLabel', { name: user.displayName, email: user.email })}
        onPress={() => setIsEditing(true)}
      >
        <Row>
          <Avatar name={user.displayName} />
          <Column fill gap="xs">
            <Text variant="headline">{user.displayName}</Text>
            <Text variant="small" color="foregroundMuted">
              {user.email}
            </Text>
            {user.deletionRequestedAt && (
              <Row>
                <Badge tone="danger" icon="time-outline" label={t('deletion.pending.title')} />
              </Row>
            )}
          </Column>
          <Icon name="create-outline" color="accent" />
        </Row>
      </Card>
      {isEditing && <NameSheet user={user} onClose={() => setIsEditing(false)} />}
    </>
  );
}
