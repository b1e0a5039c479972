import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { getErrorMessage } from '../../api/errors';
import { useUpdateProfileMutation } from '../../api/users';
import {
  BackButton,
  Button,
  Card,
  FieldError,
  IconButton,
  PageTitle,
  Screen,
  StepHeader,
  TextField,
} from '../../components/ui';
import { MAX_DISPLAY_NAME_LENGTH } from '../../constants/profile';
import { buildProfile, findDisplayNameProblem, getOnboardingSteps } from '../../lib/profile';
import { signOut } from '../../redux/sessionActions';
import { ChoiceStep } from './ChoiceStep';

function NameStep({ value, onChange, onSubmit }) {
  const { t } = useTranslation('onboarding');
  const problem = value ? findDisplayNameProblem(value) : null;
  return (
    <>
      <PageTitle title={t('displayName.title')} intro={t('displayName.intro')} />
      <Card>
        <TextField
          label={t('displayName.label')}
          value={value ?? ''}
          error={problem && t(`displayName.${problem}`, { maxLength: MAX_DISPLAY_NAME_LENGTH })}
          autoFocus
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
        />
      </Card>
    </>
  );
}

function SignOutButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <IconButton icon="close" label={t('actions.signOut')} onPress={() => dispatch(signOut())} />
  );
}

/** Each step is its own stack entry, so that the back gesture returns to the previous question. */
export function OnboardingScreen({ navigation, route }) {
  const { stepIndex = 0, answers: earlierAnswers } = route.params ?? {};
  const { t } = useTranslation('onboarding');
  const [value, setValue] = useState();
  const [updateProfile, { isLoading, error }] = useUpdateProfileMutation();

  const step = getOnboardingSteps({ ...earlierAnswers })[stepIndex];
  const answers = { ...earlierAnswers, [step]: value };
  const stepCount = getOnboardingSteps(answers).length;
  const isLastStep = stepIndex === stepCount - 1;
  const isNameStep = step === 'displayName';
  const isAnswered = value !== undefined && !(isNameStep && findDisplayNameProblem(value));

  function submitStep() {
    if (!isAnswered) return;
    if (isLastStep) updateProfile(buildProfile(answers));
    else navigation.push('Onboarding', { stepIndex: stepIndex + 1, answers });
  }

  return (
    <Screen
      header={
        <StepHeader
          stepNumber={stepIndex + 1}
          stepCount={stepCount}
          leading={stepIndex === 0 ? <SignOutButton /> : <BackButton />}
        />
      }
      footer={
        <>
          <FieldError message={error && getErrorMessage(error, t)} />
          <Button
            title={t(isLastStep ? 'finish' : 'common:actions.continue')}
            disabled={!isAnswered}
            isLoading={isLoading}
            onPress={submitStep}
          />
        </>
      }
    >
      {isNameStep ? (
        <NameStep value={value} onChange={setValue} onSubmit={submitStep} />
      ) : (
        <ChoiceStep step={step} role={answers.role} value={value} onChange={setValue} />
      )}
    </Screen>
  );
}
