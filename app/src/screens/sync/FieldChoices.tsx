import {
  applyChanges,
  CHOICES,
  differencesIn,
  pickFields,
  SIGNS_OF_LIFE,
  withoutFields,
  type Choice,
  type Conflict,
  type Fields,
} from '@lahira/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Text } from '@components/ui/Text';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useLocale } from '@hooks/useLocale';
import { labelOfField } from '@text/describeField';
import { layout } from '@theme/layout';
import { ConflictSide } from './ConflictSide';
import { describeFieldOf, labelledFieldOf } from './describeCopy';

interface Props {
  conflict: Conflict;
  /** Called once she has chosen in every field. `mine` then holds what she chose. */
  onDecided(decided: Conflict): void;
}

export function FieldChoices({ conflict, onDecided }: Props) {
  const locale = useLocale();
  const { nameOf } = useColleagues();
  const [chosen, setChosen] = useState<Record<string, Choice>>({});
  const differences = differencesIn(conflict);
  // The Apgar scores and later care go with the choice of live birth or stillbirth.
  const followers = 'liveBirth' in differences ? SIGNS_OF_LIFE : [];
  const names = Object.keys(withoutFields(differences, followers));

  function choose(field: string, side: Choice): void {
    const choices = { ...chosen, [field]: side };
    setChosen(choices);
    if (names.every((name) => name in choices)) {
      const givenUp = names.filter((name) => choices[name] === 'theirs');
      if (givenUp.includes('liveBirth')) {
        givenUp.push(...followers);
      }
      onDecided({
        ...conflict,
        mine: applyChanges(conflict.mine, pickFields(conflict.theirs, givenUp)),
      });
    }
  }

  /** What only this side holds, and choosing the other would take away. */
  function describeFollowers(side: Choice): string | undefined {
    const values: Fields = { ...conflict[side] };
    const lines = followers
      .filter((name) => name in differences && values[name] !== undefined)
      .map((name) => labelledFieldOf(conflict.entity, conflict[side], name, locale, nameOf));
    return lines.length > 0 ? lines.join('\n') : undefined;
  }

  return names.map((name) => (
    <View key={name} testID={`field-${name}`}>
      <Text variant="label">{labelOfField(name, locale.words)}</Text>
      <View style={layout.columns}>
        {CHOICES.map((side) => (
          <ConflictSide
            key={side}
            conflict={conflict}
            side={side}
            value={describeFieldOf(conflict.entity, conflict[side], name, locale, nameOf)}
            detail={name === 'liveBirth' ? describeFollowers(side) : undefined}
            isChosen={chosen[name] === side}
            onChoose={() => choose(name, side)}
          />
        ))}
      </View>
    </View>
  ));
}
