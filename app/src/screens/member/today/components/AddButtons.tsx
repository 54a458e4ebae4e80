import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import Droplet from 'lucide-react-native/icons/droplet';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Footprints from 'lucide-react-native/icons/footprints';
import Utensils from 'lucide-react-native/icons/utensils';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { IconDisc } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { useFollowsGlucose } from '../../insights/hooks/useFollowsGlucose';
import { useNothingLogged } from '../hooks/useNothingLogged';

const BUTTONS = [
  { name: 'meal', icon: Utensils, route: 'MealEditor' },
  { name: 'glucose', icon: Droplet, route: 'TypedReading' },
  { name: 'exercise', icon: Footprints, route: 'ExerciseEntry' },
  { name: 'more', icon: Ellipsis, route: 'MoreLogs' },
] as const;

// In pairs, so that large text wraps them two by two.
const PAIRS = [BUTTONS.slice(0, 2), BUTTONS.slice(2)];

const ButtonGrid = memo(function ButtonGrid(): ReactNode {
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {PAIRS.map((pair, index) => (
        <View key={index} className="grow basis-[8rem] flex-row gap-2">
          {pair.map(({ name, icon, route }) => (
            <Tap
              key={name}
              aria-label={t(`today.add.${name}.spoken`)}
              onPress={() => navigation.navigate(route)}
              className="flex-1 items-center gap-1.5 rounded-3xl bg-surface px-1 py-3"
            >
              <IconDisc icon={icon} className="rounded-xl" />
              <Copy variant="label" className="font-semibold text-[0.8125rem]">
                {t(`today.add.${name}.label`)}
              </Copy>
            </Tap>
          ))}
        </View>
      ))}
    </View>
  );
});

export function AddButtons(): ReactNode {
  const followsGlucose = useFollowsGlucose();
  return (
    <>
      {useNothingLogged() && (
        <View className="items-center px-2 pt-1">
          <Copy variant="heading" className="text-center">
            {t('today.nothingLogged')}
          </Copy>
          <Copy variant="caption" className="text-center">
            {t(`today.nothingLoggedHelp.${followsGlucose ? 'glucose' : 'weight'}`)}
          </Copy>
        </View>
      )}
      <ButtonGrid />
    </>
  );
}
