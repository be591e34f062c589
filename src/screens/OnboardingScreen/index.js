import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import {
  AppBar,
  Button,
  Screen,
  ScreenContent,
  ScreenFooter,
  Text,
  useBackButton,
} from '../../components';
import { completeOnboarding } from '../../redux/athleteThunks';
import { AthleteFields } from '../shared/AthleteFields';
import { useAthleteForm } from '../shared/useAthleteForm';
import { RoleStep } from './RoleStep';

export function OnboardingScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [role, setRole] = useState('specialist');
  const [isRoleConfirmed, setIsRoleConfirmed] = useState(false);
  const form = useAthleteForm();

  const showRoleStep = () => setIsRoleConfirmed(false);
  useBackButton(isRoleConfirmed, showRoleStep);

  function submitForm() {
    const fields = form.validateForm();
    if (fields) dispatch(completeOnboarding({ role, ...fields }));
  }

  if (!isRoleConfirmed)
    return (
      <RoleStep
        role={role}
        onRoleChange={setRole}
        onRestore={() => navigation.navigate('RestoreBackup')}
        onContinue={() => setIsRoleConfirmed(true)}
      />
    );

  return (
    <Screen>
      <AppBar title={t(`onboarding.${role}.title`)} backType="back" onBack={showRoleStep} />
      <ScreenContent>
        <Text color="textSecondary">{t(`onboarding.${role}.introduction`)}</Text>
        <AthleteFields form={form} />
      </ScreenContent>
      <ScreenFooter>
        <Button label={t('onboarding.getStarted')} onPress={submitForm} />
      </ScreenFooter>
    </Screen>
  );
}
