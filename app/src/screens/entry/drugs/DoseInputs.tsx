import { DRUG_ROUTES, routeIn, withRoute, type DrugRoute } from '@lahira/domain';
import { ChoiceGroup } from '@components/ui/ChoiceGroup';
import { Input } from '@components/ui/Input';
import { KeyPad } from '@components/ui/KeyPad';
import { useLocale } from '@hooks/useLocale';
import type { InputValues } from '@observations/inputs';
import type { OfferedDose } from './dosesOffered';

interface Props {
  offered: OfferedDose[];
  /** The drug's name without any strength, which is what most offered doses go with. */
  plainName: string;
  values: InputValues;
  onChange(changes: InputValues): void;
}

/** No dose is chosen for her, and Lahira offers none of its own. */
export function DoseInputs({ offered, plainName, values, onChange }: Props) {
  const { drugSheet, drugRoutes, fields } = useLocale().words;
  const { name, dose = '' } = values;
  const routeInDose = routeIn(dose);

  function chooseRoute(route: DrugRoute): void {
    onChange(
      routeInDose ? { dose: withRoute(dose, drugRoutes[route]) } : { route: drugRoutes[route] },
    );
  }

  return (
    <>
      {offered.length > 0 && (
        <ChoiceGroup
          label={drugSheet.recordedHere}
          options={offered.map(({ label }) => label)}
          labelOf={String}
          chosen={[name === plainName ? dose : `${name} ${dose}`]}
          onPress={(label) => {
            const offer = offered.find((other) => other.label === label);
            onChange({ name: offer?.name ?? plainName, dose: offer?.dose, route: '' });
          }}
        />
      )}
      <Input
        label={fields.dose}
        isOptional
        value={dose}
        onChangeText={(text) => onChange({ dose: text })}
      />
      <KeyPad
        label={drugSheet.route}
        showsLabel
        columns={3}
        keys={DRUG_ROUTES.map((route) => ({
          label: drugRoutes[route],
          isChosen: routeInDose ? routeInDose === route : values.route === drugRoutes[route],
          onPress: () => chooseRoute(route),
        }))}
      />
    </>
  );
}
