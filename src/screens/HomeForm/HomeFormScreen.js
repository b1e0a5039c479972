import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useHomeForm } from '../../components/homeForm';
import { Button, DiscardDialog, FieldError, Header, Notice, Screen } from '../../components/ui';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { mergeHome, PROPERTY_FIELDS } from '../../lib/homes';
import { returnToHomes } from '../../navigation/returnToHomes';
import { selectBudget } from '../../redux/budgetSelectors';
import { addManualHome, editHome } from '../../redux/homeActions';
import { selectSavedHome } from '../../redux/homeSelectors';
import { HomeFormSections } from './HomeFormSections';

const FORM_FIELDS = [...PROPERTY_FIELDS, 'expectedRent'];

export function HomeFormScreen({ navigation, route }) {
  const { t } = useTranslation('homes');
  const dispatch = useDispatch();

  const { region, isInvestor } = useSelector(selectBudget);
  const savedHome = useSelector(selectSavedHome(route.params?.propertyId));
  // Captured once, so that the form outlives a partner removing the home meanwhile.
  const [home] = useState(() => savedHome ?? mergeHome({ property: { region } }));
  const form = useHomeForm(home, FORM_FIELDS);
  const { dialogProps, allowExit } = useDiscardGuard(form.isDirty);

  function saveHome(changes) {
    allowExit();
    if (home.isSaved) {
      dispatch(editHome(home.id, changes));
      navigation.goBack();
      return;
    }
    dispatch(addManualHome({ region: home.region, ...changes }));

    returnToHomes(navigation, { view: 'saved' });
  }

  return (
    <Screen
      header={<Header title={t(home.isSaved ? 'form.editTitle' : 'form.addTitle')} />}
      footer={
        <>
          <FieldError message={form.hasVisibleError ? t('form.invalid') : undefined} />
          <Button
            title={t('form.save')}
            disabled={form.isBlocked}
            onPress={() => form.submitDraft(saveHome)}
          />
        </>
      }
    >
      {home.isFromFeed && <Notice message={t('form.feedNotice')} />}
      <HomeFormSections form={form} isInvestor={isInvestor} />
      {dialogProps && <DiscardDialog {...dialogProps} />}
    </Screen>
  );
}
