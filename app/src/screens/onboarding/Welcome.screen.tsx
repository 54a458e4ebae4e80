import { clamp } from '@metabolic/core/units/arithmetic';
import { t } from 'i18next';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Copy } from '@/components/Copy';
import { PillButton } from '@/components/PillButton';
import { useBackButton } from '@/hooks/useBackButton';
import { FullScreenLayout } from '@/layouts/Page.layout';
import { SegmentedProgress } from './components/SegmentedProgress';
import { CoachDrawing, CurvesDrawing, PlateDrawing } from './drawings/WelcomeDrawings';

const PANELS = [
  { name: 'meals', Drawing: PlateDrawing },
  { name: 'glucose', Drawing: CurvesDrawing },
  { name: 'coach', Drawing: CoachDrawing },
] as const;
const DRAWING_SHARE = 0.38;

export function WelcomeScreen({ onDone }: { onDone: () => void }): ReactNode {
  const screen = useWindowDimensions();
  const [width, setWidth] = useState(screen.width);
  const [place, setPlace] = useState(0);
  const pager = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const isLast = place === PANELS.length - 1;
  const position = { place: place + 1, count: PANELS.length };

  const turnTo = (panel: number): void => pager.current?.scrollTo({ x: panel * width, animated });
  useBackButton(place > 0 ? () => turnTo(place - 1) : undefined);

  return (
    <FullScreenLayout
      header={
        <View className="min-h-14 flex-row items-center pt-1 pr-1 pl-4">
          <Copy variant="strong" className="flex-1">
            {t('common.appName')}
          </Copy>
          <PillButton variant="link" label={t('welcome.skip')} onPress={onDone} />
        </View>
      }
      footer={
        <>
          <SegmentedProgress
            {...position}
            label={t('welcome.position', position)}
            className="mb-3 w-20 self-center"
          />
          <PillButton
            label={t(isLast ? 'welcome.start' : 'common.next')}
            onPress={isLast ? onDone : () => turnTo(place + 1)}
          />
        </>
      }
    >
      <View className="grow justify-center">
        <ScrollView
          ref={pager}
          horizontal
          pagingEnabled
          tabIndex={0}
          className="-mx-4"
          style={{ flexGrow: 0, flexShrink: 0 }}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onScroll={({ nativeEvent }) =>
            setPlace(clamp(Math.round(nativeEvent.contentOffset.x / width), 0, PANELS.length - 1))
          }
        >
          {PANELS.map(({ name, Drawing }, panel) => (
            <View key={name} aria-hidden={panel !== place} className="gap-2 px-4" style={{ width }}>
              <View className="mb-4" style={{ height: screen.height * DRAWING_SHARE }}>
                <Drawing />
              </View>
              <Copy variant="title" className="text-center text-[1.75rem]">
                {t(`welcome.${name}.title`)}
              </Copy>
              <Copy tone="muted" className="px-2 text-center">
                {t(`welcome.${name}.text`)}
              </Copy>
            </View>
          ))}
        </ScrollView>
      </View>
    </FullScreenLayout>
  );
}
