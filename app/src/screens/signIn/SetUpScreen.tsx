import { zodResolver } from '@hookform/resolvers/zod';
import {
  createFacilityRequestSchema,
  FACILITY_TYPES,
  joinFacilityRequestSchema,
  MINUTE,
  TIME_ZONES,
  ZONES,
  type Fields,
} from '@lahira/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import type { Enrolment } from '@api/services/facilityApi';
import { ChoiceField } from '@components/form/ChoiceField';
import { formSchemaOf } from '@components/form/formValues';
import { SelectField } from '@components/form/SelectField';
import { TextField } from '@components/form/TextField';
import { Button } from '@components/ui/Button';
import { ChoiceGroup } from '@components/ui/ChoiceGroup';
import { TopHeader } from '@components/ui/Header';
import { Notice } from '@components/ui/Notice';
import { Text } from '@components/ui/Text';
import { useAction } from '@hooks/useAction';
import { useAuth } from '@hooks/useAuth';
import { useLocale } from '@hooks/useLocale';
import type { SignIn } from '@session/credentials';
import { ownSignInsIn } from '@session/roster';
import { StepScreen } from './StepScreen';

const MODES = ['join', 'create'] as const;
type Mode = (typeof MODES)[number];

const SCHEMAS: Record<Mode, z.ZodType<Enrolment, Fields>> = {
  join: formSchemaOf(joinFacilityRequestSchema),
  create: formSchemaOf(createFacilityRequestSchema),
};

function startingValues(former?: SignIn, elsewhere?: SignIn): Fields {
  const { name = '', regNumber = '' } = (former ?? elsewhere)?.user ?? {};
  if (former) {
    return { name, regNumber, joinCode: '', facility: former.facility };
  }
  const phoneOffset = -new Date().getTimezoneOffset() * MINUTE;
  const timeZone = TIME_ZONES.find((zone) => ZONES[zone].offset === phoneOffset) ?? '';
  return { name, regNumber, joinCode: '', facility: { name: '', type: '', timeZone } };
}

export function SetUpScreen() {
  const { words } = useLocale();
  const { setUp } = words;
  const { credentials, signIns, formerSignIn, enrol, signOutHere } = useAuth();
  const [elsewhere] = ownSignInsIn({ credentials, signIns });
  const [mode, setMode] = useState<Mode>('join');
  const form = useForm({
    resolver: zodResolver(SCHEMAS[mode]),
    values: startingValues(formerSignIn, elsewhere),
  });
  const giveUp = useAction(signOutHere);
  const describeKept =
    formerSignIn?.user.role === 'coordinator' ? setUp.joinOrCreateAgain : setUp.joinAgain;

  return (
    <StepScreen
      form={form}
      header={
        <TopHeader
          title={elsewhere ? words.people.addWorkplace : setUp.title}
          titleLines={2}
          subtitle={credentials?.email}
        />
      }
      submitLabel={setUp.submit}
      onSubmit={enrol}>
      {formerSignIn && <Notice message={describeKept(formerSignIn.facility.name)} />}
      <TextField name="name" label={setUp.name} autoCapitalize="words" autoComplete="name" />
      <TextField isOptional name="regNumber" label={setUp.regNumber} autoCapitalize="characters" />
      <ChoiceGroup
        label={setUp.facility}
        options={MODES}
        labelOf={(option) => setUp[option]}
        chosen={[mode]}
        onPress={setMode}
      />
      {mode === 'join' ? (
        <TextField name="joinCode" label={words.members.joinCode} autoCapitalize="characters" />
      ) : (
        <>
          <TextField name="facility.name" label={setUp.facilityName} autoCapitalize="words" />
          <SelectField name="facility.type" label={setUp.facilityType} options={FACILITY_TYPES} />
          <ChoiceField
            name="facility.timeZone"
            label={setUp.timeZone}
            options={TIME_ZONES}
            labelOf={(zone) => ZONES[zone].label}
          />
        </>
      )}
      <Text variant="small" color="textSecondary">
        {mode === 'join' ? setUp.joinHint : setUp.createHint}
      </Text>
      <Button
        size="sm"
        variant="ghost"
        label={signIns.length > 0 ? words.common.cancel : words.signIn.otherEmail}
        onPress={giveUp.run}
      />
    </StepScreen>
  );
}
